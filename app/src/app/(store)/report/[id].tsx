export { ReportProblemScreen as default } from '../../../features/support/support-screens';
