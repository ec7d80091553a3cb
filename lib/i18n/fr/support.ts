import type * as en from '../en/support';

export const support: typeof en.support = {
  types: {
    contact: 'Message',
    late_cancellation: 'Annulation tardive',
    report: 'Signalement',
    shift: 'Signalement d’un quart',
    job: 'Signalement d’un emploi',
    office: 'Signalement d’une clinique',
    candidate: 'Signalement d’une personne',
    conversation: 'Signalement d’une conversation',
  },
  statuses: {
    open: 'En attente',
    answered: 'Traitée',
    released: 'Acceptée',
    declined: 'Refusée',
    expired: 'Fermée',
  },
  outcomes: {
    open: 'La coordination lira bientôt votre demande. La réponse arrivera dans vos notifications.',
    released: 'La coordination a libéré la réservation, et la clinique en a été avisée.',
    declined: 'La coordination a refusé l’annulation. La réservation a été maintenue.',
    expired:
      'Le quart a commencé ou la réservation a pris fin avant la réponse de la coordination.',
  },
  contact: {
    title: 'Écrire à la coordination',
    heading: 'Comment vous aider?',
    body: 'La coordination de Cuspday lit chaque message. La réponse arrive dans vos notifications.',
    label: 'Message',
    placeholder: 'Votre question, avec la date du quart s’il y a lieu',
    submit: 'Envoyer',
  },
  patientHint: 'N’incluez aucun renseignement sur des patients.',
  sent: 'Envoyé à la coordination',
  report: {
    title: 'Signaler',
    body: 'Seule la coordination voit votre signalement. La réponse arrive dans vos notifications.',
    label: 'Que s’est-il passé?',
    placeholder: 'Le problème, et le moment où il est survenu',
    conversationNotice: 'La coordination verra les derniers messages de cette conversation.',
    emergency: 'Si quelqu’un est en danger, composez d’abord le 911.',
    submit: 'Envoyer le signalement',
  },
  own: {
    title: 'Vos demandes',
    subtitle: 'Messages, signalements et réponses',
    emptyTitle: 'Aucune demande',
    emptyBody: 'Ce que vous envoyez à la coordination s’affiche ici avec sa réponse.',
    emptyAction: 'Écrire un message',
  },
  ticket: {
    title: 'Demande',
    answer: 'Réponse de la coordination',
    author: 'De',
    reportedUser: 'Compte signalé',
    shift: 'Quart',
    job: 'Emploi',
    messages: 'Derniers messages',
    noMessages: 'Cette conversation ne contient aucun message.',
  },
  queue: {
    about: 'Au sujet de {{name}}',
    startsIn: 'Commence dans {{duration}}.',
    emptyTitle: 'Aucune demande en attente',
    emptyBody: 'Les annulations tardives, les signalements et les messages s’affichent ici.',
  },
  answer: {
    action: 'Répondre',
    title: 'Répondre à {{name}}',
    body: 'Votre réponse arrive dans ses notifications et ferme la demande.',
    label: 'Votre réponse',
    submit: 'Envoyer la réponse',
    done: 'Réponse envoyée',
  },
  release: {
    action: 'Libérer',
    title: 'Libérer {{name}}?',
    body: 'Le quart est remis en ligne et d’autres candidats sont alertés. Cela compte comme une annulation tardive.',
    confirm: 'Libérer la réservation',
    done: 'Réservation libérée',
  },
  decline: {
    action: 'Refuser',
    title: 'Refuser l’annulation?',
    body: '{{name}} garde sa réservation et voit votre motif. La clinique en est avisée.',
    submit: 'Refuser la demande',
    done: 'Annulation refusée',
  },
};

export const supportErrors: typeof en.supportErrors = {
  ticket_closed: 'Cette demande est déjà fermée.',
  ticket_type_mismatch: 'Libérez plutôt la réservation, ou refusez l’annulation.',
};
