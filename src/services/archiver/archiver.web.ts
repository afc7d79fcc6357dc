export { createLocalArchiver as createArchiver } from './localArchiver';
