import type * as en from '../en/settings';

export const settings: typeof en.settings = {
  candidateOverline: 'Votre compte',
  officeOverline: 'Votre compte',
  sections: {
    work: 'Travail',
    practice: 'Clinique',
    account: 'Compte',
    privacy: 'Confidentialité',
  },
  experienceHint: 'Années, logiciels et présentation',
  alerts: 'Alertes de quarts',
  alertsOn: 'Jusqu’à 10 par jour',
  alertsPaused: 'Suspendues par votre demande de suppression',
  alertsOff: 'Désactivées. Les nouveaux quarts restent dans votre fil.',
  notificationsOff: {
    title: 'Les notifications sont désactivées sur ce téléphone.',
    body: 'Ouvrez les réglages pour les activer.',
  },
  practiceHint: 'Logiciel, stationnement, tenue et paie',
  favoritesHint: 'Candidats à réserver de nouveau',
  language: 'Langue',
  languageBody: 'Pour l’application, les notifications et les courriels.',
  deleteAccount: 'Supprimer mes données',
  signOut: {
    label: 'Se déconnecter',
    title: 'Vous déconnecter?',
    body: 'Pour revenir, il vous faudra un nouveau code envoyé à {{email}}.',
    unsent_one:
      '{{count}} pointage n’a pas encore été envoyé. La clinique ne le recevra qu’à votre prochaine connexion sur ce téléphone.',
    unsent_other:
      '{{count}} pointages n’ont pas encore été envoyés. La clinique ne les recevra qu’à votre prochaine connexion sur ce téléphone.',
  },
};
