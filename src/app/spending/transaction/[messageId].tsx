export { TransactionEditorScreen as default } from '../../../features/spending/transaction-editor-screen';
