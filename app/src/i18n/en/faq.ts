export const faq = {
  title: 'Services and FAQ',
  empty: 'No answers here yet',
  emptyHint: 'Our experts answer questions in the chat.',
  askExpert: 'Ask an expert',
};
