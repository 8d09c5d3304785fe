import type { SortOrder, Tag } from './api';
import type { LatLng } from './geo';

export interface Search {
  text?: string;
  tags?: Tag[];
  sort?: SortOrder;
  /** The point that distances are measured from. */
  origin?: LatLng;
}
