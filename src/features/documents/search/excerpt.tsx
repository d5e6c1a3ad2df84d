import { Fragment } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';

import { MAX_FONT_SCALE } from '../../../ui/theme/font-scale';
import { getFontStyle } from '../../../ui/theme/get-font-style';
import { useColors } from '../../../ui/theme/use-colors';
import type { ExcerptWord } from './create-excerpt';

/** The matching text of a search result. It is one paragraph, so that its words keep their bidirectional order. */
export function Excerpt({ words }: { words: readonly ExcerptWord[] }) {
  const colors = useColors();
  const text = words.map((word) => word.text).join(' ');
  const matchStyle = [
    getFontStyle(text, 'caption', 'semibold'),
    { color: colors.accent, backgroundColor: colors.accentTint },
  ];
  return (
    <NativeText
      numberOfLines={2}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[getFontStyle(text, 'caption'), { color: colors.textSecondary }, styles.excerpt]}
    >
      {words.map((word, index) => (
        <Fragment key={index}>
          {index > 0 && ' '}
          {word.isMatch ? <NativeText style={matchStyle}>{word.text}</NativeText> : word.text}
        </Fragment>
      ))}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  excerpt: { alignSelf: 'flex-start' },
});
