import { router, useLocalSearchParams } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import Trees from 'lucide-react-native/icons/trees';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { StackScreen } from '@/components/navigation/StackScreen';
import { describeLength } from '@/components/practice/describePractice';
import { Card } from '@/components/ui/Card';
import { CardGrid } from '@/components/ui/CardGrid';
import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { PROGRAMS } from '@/data/sessions/programs';
import { getSession } from '@/data/sessions/sessions';

import { AdviceItem } from '../components/AdviceItem';
import { CoverCard } from '../components/CoverCard';

export function ProgramScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const program = PROGRAMS.find((candidate) => candidate.id === id);
  if (!program) return <NotFoundScreen />;

  return (
    <StackScreen title={t(program.nameKey)}>
      <Card variant="hero">
        <Text>{t(`catalog.programs.${program.id}.introduction`)}</Text>
      </Card>
      <Section title={t('programs.sessions')}>
        <CardGrid>
          {program.sessionIds.map(getSession).map((session) => (
            <CoverCard
              key={session.id}
              coverMoveId={session.coverMoveId}
              title={t(session.nameKey)}
              description={t(`catalog.sessions.${session.id}.description`)}
              detail={describeLength(session, t)}
              onPress={() => router.navigate(`/sessions/${session.id}`)}
            />
          ))}
        </CardGrid>
      </Section>
      {program.position === 'walking' && (
        <Section title={t('programs.walking.title')}>
          <ListCard>
            <AdviceItem
              icon={House}
              title={t('programs.walking.indoors.title')}
              advice={t('programs.walking.indoors.advice')}
            />
            <AdviceItem
              icon={Trees}
              title={t('programs.walking.outdoors.title')}
              advice={t('programs.walking.outdoors.advice')}
            />
          </ListCard>
        </Section>
      )}
    </StackScreen>
  );
}
