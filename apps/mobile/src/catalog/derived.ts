import type { Host } from '../host';
import { catalogOf, type CatalogState } from './catalog';

/**
 * Something worked out from every tile, and kept until the catalog has a new state, which it has
 * after each edit and each change of language.
 */
export function fromCatalog<Value extends object>(
  make: (catalog: CatalogState, host: Host) => Value
): (host: Host) => Value {
  const made = new WeakMap<CatalogState, Value>();
  return host => {
    const catalog = catalogOf(host).state.getState();
    const value = made.get(catalog) ?? make(catalog, host);
    made.set(catalog, value);
    return value;
  };
}
