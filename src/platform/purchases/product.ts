export { proProductId as PRO_PRODUCT_ID } from '../../../app-ids.json';
