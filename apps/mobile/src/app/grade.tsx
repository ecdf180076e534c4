export { GradeScreen as default } from '../features/onboarding/grade-screen';
