import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { Text } from '../Text';
import { Column } from './Stack';

/** The footer stays above the keyboard, where larger text would leave no room for the form. */
const MAX_FONT_SCALE = 1.3;

interface FooterTotalProps extends Pick<ViewProps, 'aria-hidden'> {
  total: string | null;
  caption: string;
  captionColor: ColorName;
}

/** A form's live result, beside the footer's button. */
export function FooterTotal({
  total,
  caption,
  captionColor,
  ...viewProps
}: FooterTotalProps): ReactElement {
  return (
    <Column accessible {...viewProps} style={styles.column}>
      {total !== null && (
        <Text variant="title" weight="bold" color="primary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {total}
        </Text>
      )}
      <Text
        variant="caption"
        weight="semibold"
        color={captionColor}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {caption}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ column: { flexGrow: 1, flexBasis: 150 } });
