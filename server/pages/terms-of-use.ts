// Each statement describes what the code does. Change it together with that code.
import type { Language } from '@/shared/enums';
import type { LegalDocument } from './legal-document';

const en: LegalDocument = {
  introduction:
    'Cuspday is where dental offices in Canada and the USA post temporary shifts and permanent jobs, and where dental professionals find them. By using it, you agree to these terms.',
  sections: [
    {
      title: 'Our role',
      items: [
        'Cuspday is free for candidates. It doesn’t promise that you’ll find work or fill a shift.',
        'Work is agreed between the office and the candidate. Cuspday records hours and works out gross pay, but moves no money. The office pays the candidate directly, and each is responsible for their own taxes, insurance and legal duties.',
      ],
    },
    {
      title: 'Your account',
      items: [
        'Give true information, keep it current, and use only your own account.',
        'To accept a shift, you need a verified license and CPR card that are valid on its date. Where no license is issued, a certificate, diploma or reference letter is verified instead.',
        'Verified means that a coordinator reviewed the uploaded document. Offices remain responsible for any checks their regulator requires.',
      ],
    },
    {
      title: 'Bookings and cancellations',
      items: [
        'Accepting a shift books it at once, at the hours and rate shown.',
        'A candidate can cancel until 24 hours before the start. After that, a coordinator decides. An office can cancel until the candidate clocks in.',
        'Late cancellations and no-shows appear in the reliability record that the other side sees.',
      ],
    },
    {
      title: 'Hours',
      items: [
        'Paid time runs from clock-in to clock-out, less the unpaid break. A candidate can correct their hours for 7 days after the shift.',
        'An office has 72 hours to approve or dispute a timesheet. After that, it’s approved automatically. In a dispute, a coordinator sets the final times.',
      ],
    },
    {
      title: 'Conduct',
      items: [
        'No harassment, discrimination, false documents, false postings or false hours. Never share patient information in Cuspday.',
        'You can block or report the other side in the app. A coordinator can suspend an account that breaks these terms, which releases or cancels its upcoming shifts.',
        'You can ask to delete your account at any time. Pay for hours already worked is still owed.',
      ],
    },
  ],
};

const fr: LegalDocument = {
  introduction:
    'Cuspday permet aux cliniques dentaires du Canada et des États-Unis de publier des quarts temporaires et des postes permanents, et au personnel dentaire de les trouver. En l’utilisant, vous acceptez ces conditions.',
  sections: [
    {
      title: 'Notre rôle',
      items: [
        'Cuspday est gratuit pour les candidats. Il ne garantit ni de trouver du travail ni de combler un quart.',
        'Le travail est convenu entre la clinique et le candidat. Cuspday consigne les heures et calcule la paie brute, mais ne verse aucune somme. La clinique paie directement le candidat, et chacun répond de ses impôts, de ses assurances et de ses obligations légales.',
      ],
    },
    {
      title: 'Votre compte',
      items: [
        'Fournissez des renseignements exacts, tenez-les à jour et n’utilisez que votre propre compte.',
        'Pour accepter un quart, il faut un permis et un certificat de RCR vérifiés et valides à sa date. Lorsqu’aucun permis n’est délivré, un certificat, un diplôme ou une lettre de référence est vérifié à la place.',
        'Vérifié signifie que la coordination a examiné le document téléversé. Les cliniques restent responsables des vérifications exigées par leur ordre professionnel.',
      ],
    },
    {
      title: 'Réservations et annulations',
      items: [
        'Accepter un quart le réserve immédiatement, à l’horaire et au taux affichés.',
        'Un candidat peut annuler jusqu’à 24 heures avant le début. Ensuite, la coordination décide. Une clinique peut annuler jusqu’au pointage de l’arrivée.',
        'Les annulations tardives et les absences figurent au dossier de fiabilité que voit l’autre partie.',
      ],
    },
    {
      title: 'Heures',
      items: [
        'Le temps payé va du pointage de l’arrivée à celui du départ, moins la pause non payée. Un candidat peut corriger ses heures pendant 7 jours après le quart.',
        'La clinique a 72 heures pour approuver ou contester une feuille de temps, après quoi celle-ci est approuvée automatiquement. En cas de litige, la coordination fixe les heures finales.',
      ],
    },
    {
      title: 'Conduite',
      items: [
        'Le harcèlement, la discrimination ainsi que les faux documents, fausses offres et fausses heures sont interdits. Ne communiquez jamais de renseignements sur des patients dans Cuspday.',
        'Vous pouvez bloquer ou signaler l’autre partie dans l’application. La coordination peut suspendre un compte qui enfreint ces conditions, ce qui libère ou annule ses quarts à venir.',
        'Vous pouvez demander la suppression de votre compte en tout temps. La paie des heures déjà travaillées reste due.',
      ],
    },
  ],
};

export const TERMS_OF_USE: Record<Language, LegalDocument> = { en, fr };
