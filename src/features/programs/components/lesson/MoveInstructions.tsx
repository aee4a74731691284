import Feather from 'lucide-react-native/icons/feather';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NumberBadge } from '@/components/moves/NumberBadge';
import { Card } from '@/components/ui/Card';
import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Move } from '@/data/moves/move';
import type { MoveVersion, Side } from '@/domain/movement/moveTiming';
import { joinPhrases } from '@/localization/formatters';
import { SPACING } from '@/theme/metrics';

import { AdviceItem } from '../AdviceItem';

type MoveInstructionsProps = { move: Move; version: MoveVersion; side: Side };

export function MoveInstructions({ move, version, side }: MoveInstructionsProps): ReactElement {
  const { t } = useTranslation();
  const { setupKey, cues } = move.versions[version];
  const bodyAreaNames = move.loads.map((area) => t(`preferences.bodyAreas.${area}`));

  return (
    <Section title={t('programs.move.instructions')}>
      <Card>
        <Text>{t(setupKey)}</Text>
        {cues.map((cue, index) => (
          <View key={index} accessible style={styles.cue}>
            <NumberBadge value={index + 1} />
            <Text style={styles.cueText}>{t(cue[side])}</Text>
          </View>
        ))}
      </Card>
      <ListCard>
        <AdviceItem
          icon={Lightbulb}
          title={t('programs.move.mistake')}
          advice={t(move.mistakeKey)}
        />
        <AdviceItem icon={Feather} title={t('programs.move.easier')} advice={t(move.easierKey)} />
        {bodyAreaNames.length > 0 && (
          <AdviceItem
            icon={PersonStanding}
            title={t('programs.move.loads')}
            advice={joinPhrases(...bodyAreaNames)}
          />
        )}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  cue: { flexDirection: 'row', gap: SPACING.md },
  cueText: { flex: 1 },
});
