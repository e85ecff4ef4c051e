import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { radii, shadows, spacing } from '../theme';
import { Card } from './Card';

interface NoteCardProps extends ViewProps {
  tone?: 'default' | 'tint';
  rotationDegrees?: number;
}

export function NoteCard({ rotationDegrees = 0.5, style, ...cardProps }: NoteCardProps): ReactElement {
  return <Card style={[styles.note, { transform: [{ rotate: `${rotationDegrees}deg` }] }, style]} {...cardProps} />;
}

const styles = StyleSheet.create({
  note: { gap: spacing.xs, borderRadius: radii.xs, ...shadows.card },
});
