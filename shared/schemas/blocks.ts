/** A block that the caller created. `id` is the blocked office's or candidate's. */
export interface UserBlock {
  id: string;
  name: string;
  createdAt: string;
}
