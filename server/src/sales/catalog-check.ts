import type { Money } from '@pos/contract/money';
import { acceptValue, rejectValue, type ParseResult } from '@pos/contract/parse-result';
import type { ProblemCode } from '@pos/contract/problems';
import { getOperatorKind, isWithinLimits, type SaleType } from '@pos/contract/sale-rules';
import type { Operator, Package } from '@pos/contract/schemas/catalog';
import type { Catalog } from '../catalog/catalog';

/** What a clerk asks to sell, with the target and amount in canonical form. */
export interface Order {
  client_ref: string;
  type: SaleType;
  operator_id: string;
  package_id: string | null;
  target: string;
  amount: Money;
}

export interface Product {
  operator: Operator;
  package?: Package;
}

export function findProduct(catalog: Catalog, order: Order): ParseResult<Product, ProblemCode> {
  const operator = catalog.operators.get(order.operator_id);
  if (operator?.kind !== getOperatorKind(order.type)) return rejectValue('product_unavailable');

  if (order.type === 'package') {
    const orderedPackage = operator.packages.find(({ id }) => id === order.package_id);
    if (!orderedPackage) return rejectValue('product_unavailable');
    if (orderedPackage.price !== order.amount) return rejectValue('price_changed');
    return acceptValue({ operator, package: orderedPackage });
  }

  if (order.package_id) return rejectValue('product_unavailable');
  if (!isWithinLimits(order.amount, operator)) return rejectValue('amount_out_of_range');
  return acceptValue({ operator });
}
