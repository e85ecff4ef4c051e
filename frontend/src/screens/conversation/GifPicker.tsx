import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { inputTextStyle } from '../../components/inputStyles';
import { borderWidths, colors, MAX_FONT_SCALE, radii, sizes, spacing } from '../../theme';
import { searchGifs } from '../../utils/gifs';
import { PickerGrid } from './PickerGrid';

export function GifPicker({ onSelect }: { onSelect: (code: string) => void }): ReactElement {
  const [query, setQuery] = useState('');
  const isMotionReduced = useReducedMotion();
  const gifs = searchGifs(query);

  return (
    <>
      <View style={styles.searchBox}>
        <Icon name="search" color="textMuted" />
        <TextInput
          aria-label="Search GIFs"
          placeholder="Search GIFs"
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
          style={styles.searchInput}
        />
      </View>
      {gifs.length === 0 ? (
        <AppText color="textMuted" align="center" style={styles.emptyText}>
          No GIFs match that. Try “hello”, “love” or “thanks”.
        </AppText>
      ) : (
        <PickerGrid
          items={gifs}
          columnCount={3}
          getLabel={({ label }) => `Send GIF: ${label}`}
          renderItem={({ source }) => <Image source={source} autoplay={!isMotionReduced} style={styles.gif} />}
          onSelect={({ code }) => onSelect(code)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  searchBox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: sizes.gutter,
    paddingLeft: spacing.md,
    borderRadius: radii.md,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.white,
  },
  searchInput: {
    ...inputTextStyle,
    flex: 1,
    minHeight: sizes.touchTarget,
    color: colors.text,
  },
  emptyText: { padding: spacing.xxl },
  gif: { width: '100%', height: '100%', borderRadius: radii.md },
});
