import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectProgramEnrollments } from '../../store/selectors/contractor';

/** Returns a program's enrollments, ordered by the trainee's name. */
export function useRoster(programId) {
  const { i18n } = useTranslation();
  const enrollments = useSelector((state) => selectProgramEnrollments(state, programId));
  const collator = useMemo(() => new Intl.Collator(i18n.language), [i18n.language]);
  return useMemo(
    () =>
      [...enrollments].sort((first, second) =>
        collator.compare(first.traineeName, second.traineeName),
      ),
    [collator, enrollments],
  );
}
