import { isDue } from '@stepwell/domain/adaptation/revision';
import { percent } from '@stepwell/domain/core/wording';
import { moduleKeyOf } from '@stepwell/domain/palace/graph';
import type { Concept } from '@stepwell/domain/progress/state';
import { View } from 'react-native';
import type { HueOf } from '../../hooks/palace/useModuleHues';
import { radius } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { ListRow } from '../kit/ListRow';
import { lightOf } from './drawing/Paints';
import { conceptInWords, DUE } from './wording';

const DOT = { least: 14, most: 30 };

interface ConceptRowProps {
  concept: Concept;
  now: number;
  hueOf: HueOf;
  /** Of its link to the concept that is open. */
  strength?: number;
  onOpen: (conceptId: string) => void;
}

/** A concept in a list, beside a dot with the size, colour and shape that it has on the map. */
export function ConceptRow({ concept, now, hueOf, strength, onOpen }: ConceptRowProps) {
  const { dark, cramped } = useTheme();
  const due = isDue(concept, now);
  const colour = lightOf(hueOf(moduleKeyOf(concept)), dark);
  const side = DOT.least + (DOT.most - DOT.least) * Math.sqrt(concept.mastery);
  const link = strength === undefined ? undefined : `Link strength ${percent(strength)}`;
  const dot = (
    <View style={{ width: DOT.most, alignItems: 'center' }}>
      <View
        style={[
          { width: side, height: side, borderRadius: radius.round },
          due
            ? { borderWidth: 2, borderStyle: 'dashed', borderColor: colour }
            : { backgroundColor: colour, boxShadow: `0 0 12px ${colour}AA` },
        ]}
      />
    </View>
  );
  return (
    <ListRow
      title={concept.label}
      detail={link ?? `Mastery ${percent(concept.mastery)}${due ? ` · ${DUE}` : ''}`}
      label={link ? undefined : conceptInWords(concept, now)}
      {...(cramped ? { trailing: null } : { leading: dot })}
      onPress={() => onOpen(concept.id)}
    />
  );
}
