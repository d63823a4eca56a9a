import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
import type { NavigatorScreenParams } from '@react-navigation/native'
import type { StackScreenProps } from '@react-navigation/stack'
import type { Segment } from '@/containers/Exams'
import type { ExamDraft } from '@/domain/exams/examDraft'
import type { Outcome } from '@/domain/planned/sittingDraft'

export type TabRoutes = {
  Home: undefined
  Exams: { segment?: Segment; revealId?: string } | undefined
  Charts: undefined
  Profile: undefined
}

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined
  /** `plannedId` starts from a planned exam that the student has passed. `carried` was entered in another degree. */
  ExamForm: { examId?: string; plannedId?: string; carried?: ExamDraft } | undefined
  PasteList: undefined
  ImportPreview: undefined
  Graduation: undefined
  WhatIf: undefined
  CourseRules: undefined
  PlannedExam: { plannedId: string } | undefined
  Sitting: { plannedId: string; outcome: Outcome }
  Degrees: undefined
  NewDegree: undefined
  Degree: { degreeId: string }
  Backups: undefined
  EarlierVersion: { versionKey: string }
  Deadlines: undefined
  Deadline: { deadlineId: string } | undefined
}

export type PageProps<Name extends keyof StackRoutes> = StackScreenProps<StackRoutes, Name>

export type TabProps<Name extends keyof TabRoutes> = BottomTabScreenProps<TabRoutes, Name>
