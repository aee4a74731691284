import { countCalendarDays, type LocalDate } from '@/domain/time/localDate';

import type { MoveId } from './moves/moveIds';
import type { SessionId } from './sessions/sessionMoves';

export const GUIDE_TOPICS = ['basics', 'breathing', 'joints', 'nutrition', 'sleep'] as const;

export type GuideTopic = (typeof GUIDE_TOPICS)[number];

type GuideId =
  | 'first-week'
  | 'practicing-safely'
  | 'belly-breathing'
  | 'breath-and-movement'
  | 'knees-and-hips'
  | 'shoulders-and-hands'
  | 'protein'
  | 'fiber-and-water'
  | 'winding-down'
  | 'daytime-habits';

type GuideDefinition = {
  id: GuideId;
  topic: GuideTopic;
  /** The move pictured after a section. */
  moveIdBySectionIndex: Record<number, MoveId>;
  /** The session suggested at the end. */
  sessionId: SessionId;
};

export type Guide = GuideDefinition & {
  titleKey: `articles.${GuideId}.title`;
  bodyKey: `articles.${GuideId}.sections`;
};

const GUIDE_DEFINITIONS: readonly GuideDefinition[] = [
  {
    id: 'first-week',
    topic: 'basics',
    moveIdBySectionIndex: { 0: 'cloud-hands', 2: 'part-horse-mane' },
    sessionId: 'seated-1',
  },
  {
    id: 'practicing-safely',
    topic: 'basics',
    moveIdBySectionIndex: { 1: 'wall-heel-toe' },
    sessionId: 'seated-1',
  },
  {
    id: 'belly-breathing',
    topic: 'breathing',
    moveIdBySectionIndex: { 1: 'chair-mountain' },
    sessionId: 'yoga-1',
  },
  {
    id: 'breath-and-movement',
    topic: 'breathing',
    moveIdBySectionIndex: { 1: 'seated-open-close' },
    sessionId: 'seated-2',
  },
  {
    id: 'knees-and-hips',
    topic: 'joints',
    moveIdBySectionIndex: { 1: 'walk-bow-rock', 2: 'morning-hip-hinge' },
    sessionId: 'walk-1',
  },
  {
    id: 'shoulders-and-hands',
    topic: 'joints',
    moveIdBySectionIndex: { 1: 'opening', 2: 'chair-neck-release' },
    sessionId: 'yoga-2',
  },
  {
    id: 'protein',
    topic: 'nutrition',
    moveIdBySectionIndex: { 0: 'wall-push-up' },
    sessionId: 'wall-1',
  },
  { id: 'fiber-and-water', topic: 'nutrition', moveIdBySectionIndex: {}, sessionId: 'walk-1' },
  {
    id: 'winding-down',
    topic: 'sleep',
    moveIdBySectionIndex: { 2: 'seated-settle' },
    sessionId: 'yoga-1',
  },
  {
    id: 'daytime-habits',
    topic: 'sleep',
    moveIdBySectionIndex: { 1: 'morning-reach' },
    sessionId: 'morning-1',
  },
];

export const GUIDES: readonly Guide[] = GUIDE_DEFINITIONS.map((definition) => ({
  ...definition,
  titleKey: `articles.${definition.id}.title`,
  bodyKey: `articles.${definition.id}.sections`,
}));

/** Looks up an id from a route, which may be unknown. */
export function findGuide(guideId: string): Guide | undefined {
  return GUIDES.find((guide) => guide.id === guideId);
}

/** Cycles through the guides, one a day. */
export function getGuideOfDay(date: LocalDate): Guide {
  const guide = GUIDES.at(countCalendarDays('2000-01-01', date) % GUIDES.length);
  if (!guide) throw new RangeError(`date "${date}" is not a valid local date.`);
  return guide;
}
