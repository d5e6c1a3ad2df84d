export const en = { title: 'Room for every paper' };
