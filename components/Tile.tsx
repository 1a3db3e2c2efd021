import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../constants/colors';
import { useTheme } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const DEFAULT_SIZE = 44;
const NAME_TONES: Tone[] = ['highlight', 'info', 'warning', 'success', 'danger'];
const CJK_CHARACTER = /[\u3040-\u9fff\uac00-\ud7af]/;

/** The same name always gets the same tone. */
function getNameTone(name: string): Tone {
  const codePointSum = Array.from(name).reduce(
    (sum, character) => sum + (character.codePointAt(0) ?? 0),
    0,
  );
  return NAME_TONES[codePointSum % NAME_TONES.length] ?? 'highlight';
}

function buildMonogram(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => Array.from(word)[0] ?? '');
  return CJK_CHARACTER.test(name) ? (letters[0] ?? '') : letters.join('').toUpperCase();
}

function Tile({
  tone,
  size,
  children,
}: {
  tone: Tone;
  size: number;
  children: ReactNode;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: Math.min(size * 0.27, 20),
          backgroundColor: colors[`${tone}Tint`],
        },
      ]}
    >
      {children}
    </View>
  );
}

/** An outline icon on a pastel tile. */
export function IconTile({
  icon,
  tone = 'highlight',
  size = DEFAULT_SIZE,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  return (
    <Tile tone={tone} size={size}>
      <Icon name={icon} size={size / 2} color={tone} />
    </Tile>
  );
}

/** A person's monogram. */
export function Avatar({
  name,
  size = DEFAULT_SIZE,
}: {
  name: string;
  size?: number;
}): ReactElement {
  const tone = getNameTone(name);
  return (
    <Tile tone={tone} size={size}>
      <Text
        variant={size > DEFAULT_SIZE ? 'title' : 'detail'}
        weight="semibold"
        color={tone}
        allowFontScaling={false}
      >
        {buildMonogram(name)}
      </Text>
    </Tile>
  );
}

/** A picture, drawn over an icon that remains visible while the picture is absent or unreadable. */
export function Thumbnail({
  name,
  uri,
  size = DEFAULT_SIZE,
}: {
  name: string;
  uri?: string | null;
  size?: number;
}): ReactElement {
  const tone = getNameTone(name);
  return (
    <Tile tone={tone} size={size}>
      <Icon name="pricetag-outline" size={size * 0.46} color={tone} />
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
