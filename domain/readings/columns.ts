/** A channel's readings in time order, one for a time. Slices share their memory, so never change one in place. */
export interface Columns {
  times: Float64Array;
  values: Float64Array;
}
