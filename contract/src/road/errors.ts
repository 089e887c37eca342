export const roadErrors = {
  tow_on_its_way: 409,
  tow_moved_on: 409,
} as const;
