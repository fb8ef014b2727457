export { HistoryScreen as default } from '../../features/spending/history-screen';
