import type * as en from '../en/favorites';

export const favorites: typeof en.favorites = {
  title: 'Favoris',
  badge: 'Favori',
  add: 'Ajouter aux favoris',
  remove: 'Retirer des favoris',
  addedToast: 'Profil ajouté aux favoris',
  removedToast: 'Profil retiré des favoris',
  bookAgain: 'Réserver de nouveau',
  lastShiftTitle: 'Dernier quart ensemble',
  lastShift: 'Dernier quart le {{date}}',
  noShiftYet: 'Aucun quart ensemble',
  empty: {
    title: 'Aucun favori pour l’instant',
    body: 'Touchez le cœur sur un profil ou sur un quart travaillé. Vos favoris s’affichent en premier dans vos recherches, et vous pouvez les réserver de nouveau ici.',
    action: 'Parcourir les candidats',
  },
};
