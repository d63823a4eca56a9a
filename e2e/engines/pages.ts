import type { StackRoutes, TabRoutes } from '@/navigators/routes'

type Route = keyof TabRoutes | Exclude<keyof StackRoutes, 'Tabs'>

/** The test ids to tap from Home, and one that the page shows. */
type Way = { taps: string[]; shows: string }

/** The compiler asks for every route. The two previews need something to show, so the tests of their jobs check them. */
export const PAGES: Record<Exclude<Route, 'ImportPreview' | 'EarlierVersion'>, Way> = {
  Home: { taps: [], shows: 'next-deadline' },
  Exams: { taps: ['tab-exams'], shows: 'exam-row' },
  Charts: { taps: ['tab-charts'], shows: 'chart-plot' },
  Profile: { taps: ['tab-profile'], shows: 'save-profile' },
  ExamForm: { taps: ['home-add-exam'], shows: 'save-exam' },
  PasteList: { taps: ['tab-exams', 'exams-menu', 'menu-paste'], shows: 'paste-text' },
  Graduation: { taps: ['open-graduation'], shows: 'graduation-lead' },
  WhatIf: { taps: ['open-graduation', 'open-what-if'], shows: 'what-if-row' },
  CourseRules: { taps: ['open-graduation', 'open-rules'], shows: 'save-rules' },
  PlannedExam: { taps: ['tab-exams', 'exams-to-take', 'add-exam'], shows: 'save-planned' },
  Sitting: { taps: ['next-sitting', 'outcome-failed'], shows: 'save-sitting' },
  Deadlines: { taps: ['open-deadlines'], shows: 'deadline-exams' },
  Deadline: { taps: ['open-deadlines', 'add-deadline'], shows: 'save-deadline' },
  Degrees: { taps: ['degree-switch'], shows: 'degree-row' },
  NewDegree: { taps: ['tab-profile', 'degree-new'], shows: 'save-degree' },
  Degree: { taps: ['degree-switch', 'degree-edit'], shows: 'save-finish' },
  Backups: { taps: ['tab-profile', 'open-backups'], shows: 'last-backup' }
}
