import type { Token } from '@stepwell/domain/adaptation/puzzle';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { HueName } from '../../theme/colours';
import { radius } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from '../kit/Icon';

const TOKEN_LOOKS: Record<Token, { name: IconName; tone: HueName }> = {
  Sun: { name: 'sunny', tone: 'amber' },
  Moon: { name: 'moon', tone: 'blue' },
  Star: { name: 'star', tone: 'purple' },
  Heart: { name: 'heart', tone: 'pink' },
  Leaf: { name: 'leaf', tone: 'good' },
  Key: { name: 'key', tone: 'teal' },
};

export function TokenIcon({ token }: { token: Token }) {
  return <Icon {...TOKEN_LOOKS[token]} size={32} />;
}

/** One square in a row of pictures. A `gap` is one that waits to be filled. */
export function Tile({ gap, children }: { gap?: boolean; children: ReactNode }) {
  const { colours } = useTheme();
  return (
    <View
      style={[
        {
          flex: 1,
          maxWidth: 76,
          aspectRatio: 1,
          alignItems: 'center',
          justifyContent: 'center',
          borderRadius: radius.md,
          borderWidth: 2,
        },
        gap
          ? { borderStyle: 'dashed', borderColor: colours.edge }
          : { borderColor: colours.page, backgroundColor: colours.page },
      ]}
    >
      {children}
    </View>
  );
}
