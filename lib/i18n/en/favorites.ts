export const favorites = {
  title: 'Favorites',
  badge: 'Favorite',
  add: 'Add to favorites',
  remove: 'Remove from favorites',
  addedToast: 'Added to favorites',
  removedToast: 'Removed from favorites',
  bookAgain: 'Book again',
  lastShiftTitle: 'Last shift together',
  lastShift: 'Last shift {{date}}',
  noShiftYet: 'No shifts together yet',
  empty: {
    title: 'No favorites yet',
    body: 'Tap the heart on a candidate or on a shift they worked. Favorites come first in your searches, and you can book them again from here.',
    action: 'Browse candidates',
  },
};
