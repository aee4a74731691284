import type { ReactElement } from 'react';

import { TeacherStill } from '@/components/teacher/TeacherStill';
import { getMove } from '@/data/moves/catalog';

export function RestingTeacher(): ReactElement {
  return <TeacherStill move={getMove('seated-settle')} />;
}
