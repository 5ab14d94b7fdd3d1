export { RejectedWriteNotice } from './components/RejectedWriteNotice';
