import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeLength } from '@/components/practice/describePractice';
import { ListCard } from '@/components/ui/ListCard';
import { ListItem } from '@/components/ui/ListItem';
import { Section } from '@/components/ui/Section';
import type { SessionId } from '@/data/sessions/sessionMoves';
import { getSession } from '@/data/sessions/sessions';
import { joinPhrases } from '@/localization/formatters';

export function SuggestedSession({ sessionId }: { sessionId: SessionId }): ReactElement {
  const { t } = useTranslation();
  const session = getSession(sessionId);
  const programName = t(`catalog.programs.${session.programId}.name`);
  return (
    <Section title={t('guides.trySession')}>
      <ListCard>
        <ListItem
          title={t(session.nameKey)}
          detail={joinPhrases(programName, describeLength(session, t))}
          onPress={() => router.navigate({ pathname: '/sessions/[id]', params: { id: sessionId } })}
        />
      </ListCard>
    </Section>
  );
}
