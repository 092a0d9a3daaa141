export { NoticeBanner } from './NoticeBanner';
export { noticesOf } from './notices';
