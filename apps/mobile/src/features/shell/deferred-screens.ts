// The screens that a first visit does not need. They make one chunk, not one each, because Metro moves whatever two
// chunks share into the first load.

export { DeleteAccountScreen } from '../account/delete-account-screen';
export { SignInScreen } from '../account/sign-in/sign-in-screen';
export { DeckScreen } from '../cards/deck-screen';
export { ReviewScreen } from '../cards/review-screen';
export { ChapterScreen } from '../chapter/chapter-screen';
export { TestFormScreen } from '../coach/class-test/test-form-screen';
export { TestScreen } from '../coach/class-test/test-screen';
export { MistakesScreen } from '../coach/session/mistakes-screen';
export { SessionScreen } from '../coach/session/session-screen';
export { SetUpScreen } from '../coach/session/set-up-screen';
export { SkillsScreen } from '../coach/skills/skills-screen';
export { ConsoleChapterScreen } from '../console/chapter/chapter-screen';
export { ConsoleItemScreen } from '../console/editor/item-screen';
export { ConsoleImportScreen } from '../console/import/import-screen';
export { ConsoleInboxScreen } from '../console/inbox/inbox-screen';
export { ConsoleMacrosScreen } from '../console/macros/macros-screen';
export { ConsoleScreen } from '../console/tree/console-screen';
export { DownloadsScreen } from '../downloads/downloads-screen';
export { DrillScreen } from '../drill/drill-screen';
export { ExamsScreen } from '../exams/exams-screen';
export { ResultScreen } from '../exams/results/result-screen';
export { PaperScreen } from '../exams/sitting/paper-screen';
export { ExerciseScreen } from '../exercise/exercise-screen';
export { LegalScreen } from '../legal/legal-screen';
export { PaywallScreen } from '../premium/paywall-screen';
export { ProgressScreen } from '../progress/progress-screen';
export { QuizScreen } from '../quiz/quiz-screen';
export { ReaderScreen } from '../reader/reader-screen';
export { SearchScreen } from '../search/search-screen';
export { AboutScreen } from '../settings/about-screen';
export { SettingsScreen } from '../settings/settings-screen';
export { VideoScreen } from '../video/video-screen';
