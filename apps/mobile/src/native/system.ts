export type System = 'ios' | 'android';
