import type { ComponentProps, ReactElement } from 'react';
import { Text } from 'react-native';
import type { Snippet } from '../search/snippet';
import { themedStyles } from '../theme/usePalette';
import { AppText } from './AppText';

/** Text with its search matches marked. */
export function HighlightedText({
  runs,
  ...props
}: { runs: Snippet } & ComponentProps<typeof AppText>): ReactElement {
  const styles = useStyles();
  return (
    <AppText {...props}>
      {runs.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} testID="highlight" style={styles.match}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

const useStyles = themedStyles((palette) => ({
  match: { color: palette.text, backgroundColor: palette.mark, fontWeight: '600', borderRadius: 2 },
}));
