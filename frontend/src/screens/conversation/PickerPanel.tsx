import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { SegmentedControl } from '../../components/SegmentedControl';
import { sizes, spacing } from '../../theme';
import { toOptions } from '../../utils/options';
import { STICKERS } from '../../utils/stickers';
import { GifPicker } from './GifPicker';
import { PickerGrid } from './PickerGrid';
import { SMILEYS } from './smileys';

type Page = 'stickers' | 'smileys' | 'gifs';

const PAGES = toOptions<Page>({ stickers: 'Stickers', smileys: 'Smileys', gifs: 'GIFs' });
/** About the height of the keyboard that the panel replaces. */
const HEIGHT_FRACTION = 0.42;

interface PickerPanelProps {
  onSendArt: (kind: 'sticker' | 'gif', code: string) => void;
  onInsertSmiley: (smiley: string) => void;
}

export function PickerPanel({ onSendArt, onInsertSmiley }: PickerPanelProps): ReactElement {
  const [page, setPage] = useState<Page>('stickers');
  const { height } = useSafeAreaFrame();

  return (
    <View style={[styles.panel, { height: height * HEIGHT_FRACTION }]}>
      <SegmentedControl segments={PAGES} value={page} onChange={setPage} style={styles.pages} />
      {page === 'stickers' && (
        <PickerGrid
          items={STICKERS}
          columnCount={4}
          getLabel={({ label }) => `Send sticker: ${label}`}
          renderItem={({ source }) => <Image source={source} style={styles.sticker} />}
          onSelect={({ code }) => onSendArt('sticker', code)}
        />
      )}
      {page === 'smileys' && (
        <PickerGrid
          items={SMILEYS}
          columnCount={6}
          getLabel={(smiley) => smiley}
          renderItem={(smiley) => (
            <AppText variant="title" allowFontScaling={false}>
              {smiley}
            </AppText>
          )}
          onSelect={onInsertSmiley}
        />
      )}
      {page === 'gifs' && <GifPicker onSelect={(code) => onSendArt('gif', code)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The panel gives way when the GIF search opens the keyboard below it.
  panel: { flexShrink: 1, gap: spacing.sm, paddingTop: spacing.md },
  pages: { marginHorizontal: sizes.gutter },
  sticker: { width: '82%', height: '82%' },
});
