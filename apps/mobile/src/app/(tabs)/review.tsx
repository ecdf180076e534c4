export { ReviewScreen as default } from '../../features/cards/review-screen';
