import type * as en from '../en/notifications';

export const notifications: typeof en.notifications = {
  channelName: 'Quarts et suivis',
  markAllRead: 'Tout marquer comme lu',
  unread: 'Non lue',
  unreadCount_one: '{{count}} non lue',
  unreadCount_other: '{{count}} non lues',
  empty: {
    title: 'Vous êtes à jour',
    candidate: 'Les alertes, les offres et le suivi de vos quarts s’afficheront ici.',
    office: 'Les quarts acceptés, les feuilles de temps et les candidatures s’afficheront ici.',
    coordinator: 'Tout ce qui demande votre attention s’affichera ici.',
  },
  permission: {
    title: 'Activez les notifications.',
    candidate: 'La première personne qui accepte obtient le quart.',
    office: 'Sachez tout de suite si un quart est accepté ou annulé.',
  },
};
