import type { Language } from '@/shared/enums';
import type { ErrorCode } from '@/shared/error-codes';

const en = {
  languageName: 'English',
  privacy: 'Privacy policy',
  terms: 'Terms of use',
  contactTitle: 'Questions',
  contactBody: 'Contact the coordinator in the app, or write to',
  lastUpdated: 'Last updated',
  failure: { title: 'Something went wrong', body: 'Please try again in a moment.' },
  invalidLink: {
    title: 'This link doesn’t work',
    body: 'Part of it may be missing. Open it again from the e-mail, or go to the Cuspday app.',
  },
  open: {
    title: 'Continue in the app',
    body: 'Open this page on the phone that has Cuspday, then tap the button.',
    button: 'Open Cuspday',
  },
  unsubscribe: {
    title: 'Stop shift alerts?',
    body: 'New shifts will still show in your feed, and you’ll still hear about your own bookings, offers and credentials.',
    button: 'Stop shift alerts',
  },
  unsubscribed: {
    title: 'Shift alerts are off',
    body: 'You can turn them back on at any time under Profile in the app.',
  },
  deletion: {
    title: 'Delete your account',
    body: 'Enter your account’s e-mail address, and we’ll send a code to confirm it’s you. Your data is then deleted within 30 days.',
    emailLabel: 'E-mail',
    sendCode: 'Send code',
    candidate: 'What happens to a candidate’s data',
    office: 'What happens to an office’s data',
    codeTitle: 'Check your e-mail',
    codeBody: 'To confirm the deletion, enter the code we sent to',
    codeLabel: '6-digit code',
    confirm: 'Delete my account',
    restart: 'Send a new code',
  },
  deletionRequested: {
    title: 'Deletion requested',
    body: 'Your account will be deleted within 30 days, and we’ll e-mail you when it’s done. Until then, you can withdraw the request in the app.',
  },
  noAccount: {
    title: 'Nothing to delete',
    body: 'No candidate or office account uses this e-mail address.',
  },
};

const fr: typeof en = {
  languageName: 'Français',
  privacy: 'Politique de confidentialité',
  terms: 'Conditions d’utilisation',
  contactTitle: 'Questions',
  contactBody: 'Écrivez à la coordination dans l’application ou à',
  lastUpdated: 'Dernière mise à jour le',
  failure: { title: 'Un problème est survenu', body: 'Veuillez réessayer dans un instant.' },
  invalidLink: {
    title: 'Ce lien ne fonctionne pas',
    body: 'Il est peut-être incomplet. Rouvrez-le à partir du courriel ou ouvrez l’application Cuspday.',
  },
  open: {
    title: 'Continuez dans l’application',
    body: 'Ouvrez cette page sur le téléphone où Cuspday est installé, puis touchez le bouton.',
    button: 'Ouvrir Cuspday',
  },
  unsubscribe: {
    title: 'Arrêter les alertes de quarts?',
    body: 'Les nouveaux quarts resteront dans votre fil, et vous recevrez toujours les avis sur vos réservations, vos offres et vos documents.',
    button: 'Arrêter les alertes',
  },
  unsubscribed: {
    title: 'Les alertes de quarts sont désactivées',
    body: 'Vous pouvez les réactiver en tout temps sous Profil, dans l’application.',
  },
  deletion: {
    title: 'Supprimer votre compte',
    body: 'Entrez le courriel de votre compte. Nous enverrons un code pour confirmer votre identité, puis vos données seront supprimées dans les 30 jours.',
    emailLabel: 'Courriel',
    sendCode: 'Envoyer le code',
    candidate: 'Effet sur les données d’un candidat',
    office: 'Effet sur les données d’une clinique',
    codeTitle: 'Consultez vos courriels',
    codeBody: 'Pour confirmer la suppression, entrez le code envoyé à',
    codeLabel: 'Code à 6 chiffres',
    confirm: 'Supprimer mon compte',
    restart: 'Envoyer un nouveau code',
  },
  deletionRequested: {
    title: 'Suppression demandée',
    body: 'Votre compte sera supprimé dans les 30 jours, et nous vous le confirmerons par courriel. D’ici là, vous pouvez retirer la demande dans l’application.',
  },
  noAccount: {
    title: 'Rien à supprimer',
    body: 'Aucun compte de candidat ou de clinique n’utilise ce courriel.',
  },
};

export const PAGE_TEXTS: Record<Language, typeof en> = { en, fr };

export const FORM_ERROR_TEXTS: Partial<Record<ErrorCode, Record<Language, string>>> = {
  invalid_input: {
    en: 'That doesn’t look right. Check it and try again.',
    fr: 'Cette valeur semble incorrecte. Vérifiez-la et réessayez.',
  },
  code_incorrect: {
    en: 'That code isn’t right. Check the latest e-mail and try again.',
    fr: 'Ce code est incorrect. Vérifiez le dernier courriel et réessayez.',
  },
  code_expired: {
    en: 'That code was already used, has expired or had too many tries.',
    fr: 'Ce code a déjà servi, a expiré ou a été essayé trop souvent.',
  },
  rate_limited: {
    en: 'Too many tries. Try again in an hour.',
    fr: 'Trop de tentatives. Réessayez dans une heure.',
  },
  email_not_sent: {
    en: 'We couldn’t send the e-mail. Check the address and try again.',
    fr: 'Le courriel n’a pas pu être envoyé. Vérifiez l’adresse et réessayez.',
  },
};
