import type * as en from '../en/auth';

export const auth: typeof en.auth = {
  headline: 'Un quart pourvu\nen un seul geste.',
  introduction:
    'Remplacements et postes permanents en dentisterie, au Canada et aux États-Unis. Voyez d’abord la clinique, la paie et l’horaire.',
  roles: {
    candidate: { title: 'Je cherche du travail', subtitle: 'Quarts et emplois. Toujours gratuit.' },
    office: { title: 'Je gère une clinique', subtitle: 'Réservez du personnel vérifié.' },
  },
  terms: 'Conditions',
  privacy: 'Confidentialité',
  signIn: 'Connexion',
  emailTitle: 'Quel est votre courriel?',
  emailBody:
    'Nous enverrons un code à 6 chiffres pour vous connecter ou créer votre compte. Aucun mot de passe.',
  emailLabel: 'Courriel',
  emailPlaceholder: 'nom@exemple.com',
  sendCode: 'Envoyer le code',
  codeTitle: 'Consultez vos courriels',
  codeBody: 'Entrez le code envoyé à {{email}}. Il est valide 10 minutes.',
  codeLabel: 'Code à 6 chiffres',
  resend: 'Envoyer un nouveau code',
  resendIn: 'Nouveau code dans {{seconds}}\u00a0s',
  codeResent: 'Un nouveau code est en route',
};

export const authErrors: typeof en.authErrors = {
  code_incorrect: 'Ce code est incorrect. Vérifiez le dernier courriel et réessayez.',
  code_expired: 'Ce code a expiré ou a été essayé trop souvent. Demandez-en un nouveau.',
  email_not_sent: 'Le courriel n’a pas pu être envoyé. Vérifiez l’adresse et réessayez.',
  account_suspended: 'Ce compte est suspendu. Écrivez à {{supportEmail}}.',
};
