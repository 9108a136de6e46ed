export { SaleDetailScreen as default } from '../../../features/sales/sale-detail-screen';
