// Each statement describes what the code does. Change it together with that code.
import { DELETION_TEXTS } from '@/shared/deletion-texts';
import type { Language } from '@/shared/enums';
import type { LegalDocument } from './legal-document';

const en: LegalDocument = {
  introduction:
    'Cuspday connects dental professionals with dental offices. We use your data only to run that service. We don’t sell it, show ads, set cookies or use analytics trackers.',
  sections: [
    {
      title: 'What we collect',
      items: [
        'From everyone: your e-mail address, language, sign-in sessions, messages, notifications, blocks, reports and requests to the coordinator, and your phone’s notification token if you allow notifications.',
        'From candidates: your name, profession, region, postal code or town and its approximate position, travel radius, licenses and CPR cards with their files, availability, applications, bookings, skipped shifts and hours. Your phone number, experience, software and introduction are optional.',
        'From offices: the practice’s name, address, map pin, phone number and details, with its shifts, jobs, timesheets and favorites.',
        'Your phone’s location, with your permission, only when you clock in or out or set an office’s pin. Never in the background. A clock position is saved with its timesheet, and the clock works without it.',
        'Only the photos and PDFs that you choose to upload. The app can add a shift to your calendar, but never reads your calendar.',
      ],
    },
    {
      title: 'Who sees it',
      items: [
        'An office that is browsing sees a candidate’s first name and initial, profession, experience, software, introduction, reliability, broadcast availability with its notes, whether they are verified, and their distance rounded up to 5 km or miles. It never sees their postal code or home position.',
        'An office you apply to also sees your full name and verified cards, and your e-mail and phone until the application is withdrawn or rejected.',
        'An office you book with sees your full name and verified cards. It sees your e-mail, phone and credential files until 30 days after the shift, and not after a cancellation.',
        'When you clock in or out away from the office, it sees the distance, up to “over 5 km”, and your reason. It also sees when you clocked without a location. It never sees your position.',
        'Candidates see an office’s details, postings and reliability. Candidates never see one another.',
        'Cuspday coordinators see accounts with their e-mail address and phone number, credentials with their files, timesheets with their clock positions, and requests. They see a conversation only when one side reports it.',
        'Every opening of a credential file by an office or a coordinator is recorded, and you can see which offices opened yours.',
      ],
    },
    {
      title: 'Other companies',
      items: [
        'Our hosting, e-mail and notification providers handle data on our behalf.',
        'Maps come from Mapbox, through your phone’s Apple or Google map software. These companies can receive your IP address and the area shown. Directions opens your phone’s maps app.',
      ],
    },
    {
      title: 'How we protect it',
      items: [
        'Sign-in codes are stored only as a hash and expire after 10 minutes. A session ends after 90 days, or when you sign out.',
        'Photos are stored without their metadata, and PDFs as you sent them.',
        'Our logs hold no codes, e-mail addresses, IP addresses, license numbers or positions. To limit sign-in attempts, we keep a hash of your IP address for about 10 minutes.',
        'So that it works offline, the app keeps your profile, shifts and card details on your phone until you sign out. A clock time stays there until it is sent. An office’s phone also keeps the name, profile summary, hours and pay of the candidates on its current shifts.',
      ],
    },
    {
      title: 'Your choices',
      items: [
        'In the app, you can correct your profile, download your data (all but the files you uploaded), turn off shift alerts and stop broadcasting your availability.',
        'You can ask for deletion in the app or with the link at the bottom of this page. We keep your data while you have an account, and delete it within 30 days of your request. Shift alerts leave your inbox after 90 days.',
      ],
    },
    {
      title: 'What remains after deletion',
      items: [
        `For a candidate: ${DELETION_TEXTS.en.candidate.kept}`,
        `For an office: ${DELETION_TEXTS.en.office.kept}`,
        'For both: The dates of bookings, coordinator actions and file openings, without a candidate’s name or any notes.',
        'We can’t delete what someone has already received, such as an e-mail or an office’s payroll export.',
      ],
    },
  ],
};

const fr: LegalDocument = {
  introduction:
    'Cuspday met en relation le personnel dentaire et les cliniques. Vos données servent uniquement à offrir ce service. Nous ne les vendons pas et n’utilisons ni publicité, ni témoins, ni outils de suivi.',
  sections: [
    {
      title: 'Ce que nous recueillons',
      items: [
        'Pour tous\u00a0: votre courriel, votre langue, vos sessions, messages, notifications, blocages, signalements et demandes à la coordination, ainsi que le jeton de notification de votre téléphone si vous autorisez les notifications.',
        'Pour les candidats\u00a0: votre nom, votre profession, votre région, votre code postal ou votre ville et sa position approximative, votre rayon de déplacement, vos permis et certificats de RCR avec leurs fichiers, vos disponibilités, candidatures, réservations, quarts ignorés et heures. Le téléphone, l’expérience, les logiciels et la présentation sont facultatifs.',
        'Pour les cliniques\u00a0: le nom, l’adresse, le repère sur la carte, le téléphone et les détails de la clinique, avec ses quarts, offres d’emploi, feuilles de temps et favoris.',
        'La position de votre téléphone, avec votre permission, seulement lorsque vous pointez ou placez le repère d’une clinique. Jamais en arrière-plan. La position d’un pointage est conservée avec sa feuille de temps, et le pointage fonctionne sans elle.',
        'Seulement les photos et les PDF que vous choisissez d’envoyer. L’application peut ajouter un quart à votre calendrier, mais ne le lit jamais.',
      ],
    },
    {
      title: 'Qui y a accès',
      items: [
        'Une clinique qui cherche du personnel voit le prénom et l’initiale d’un candidat, sa profession, son expérience, ses logiciels, sa présentation, sa fiabilité, ses disponibilités diffusées et leurs notes, son état de vérification et sa distance arrondie aux 5 km ou milles supérieurs. Elle ne voit jamais son code postal ni la position de son domicile.',
        'Une clinique où vous postulez voit aussi votre nom complet et vos documents vérifiés, ainsi que votre courriel et votre téléphone jusqu’au retrait ou au refus de la candidature.',
        'Une clinique où vous réservez un quart voit votre nom complet et vos documents vérifiés. Elle voit votre courriel, votre téléphone et vos fichiers jusqu’à 30 jours après le quart, mais pas après une annulation.',
        'Si vous pointez loin de la clinique, elle voit la distance, jusqu’à «\u00a0plus de 5 km\u00a0», et votre motif. Elle voit aussi si vous avez pointé sans position. Elle ne voit jamais votre position.',
        'Les candidats voient les détails, les offres et la fiabilité d’une clinique. Ils ne se voient jamais entre eux.',
        'La coordination de Cuspday voit les comptes avec leur courriel et leur téléphone, les documents avec leurs fichiers, les feuilles de temps avec les positions de pointage et les demandes. Elle ne voit une conversation que si l’une des parties la signale.',
        'Chaque consultation d’un fichier par une clinique ou par la coordination est consignée, et vous pouvez voir quelles cliniques ont ouvert les vôtres.',
      ],
    },
    {
      title: 'Autres entreprises',
      items: [
        'Nos fournisseurs d’hébergement, de courriel et de notifications traitent des données pour notre compte.',
        'Les cartes proviennent de Mapbox, par le logiciel de cartes Apple ou Google de votre téléphone. Ces entreprises peuvent recevoir votre adresse IP et la zone affichée. Itinéraire ouvre l’application de cartes de votre téléphone.',
      ],
    },
    {
      title: 'Comment nous les protégeons',
      items: [
        'Les codes de connexion sont conservés uniquement sous forme hachée et expirent après 10 minutes. Une session prend fin après 90 jours ou à la déconnexion.',
        'Les photos sont conservées sans leurs métadonnées, et les PDF tels que vous les avez envoyés.',
        'Nos journaux ne contiennent ni codes, ni courriels, ni adresses IP, ni numéros de permis, ni positions. Pour limiter les tentatives de connexion, nous gardons votre adresse IP sous forme hachée pendant environ 10 minutes.',
        'Pour fonctionner hors ligne, l’application garde votre profil, vos quarts et les détails de vos documents sur votre téléphone jusqu’à la déconnexion. Un pointage y reste jusqu’à son envoi. Le téléphone d’une clinique garde aussi le nom, le résumé du profil, les heures et la paie des candidats de ses quarts actuels.',
      ],
    },
    {
      title: 'Vos choix',
      items: [
        'Dans l’application, vous pouvez corriger votre profil, télécharger vos données (sauf les fichiers envoyés), désactiver les alertes et cesser de diffuser vos disponibilités.',
        'Vous pouvez demander la suppression dans l’application ou avec le lien au bas de cette page. Nous conservons vos données tant que vous avez un compte et les supprimons dans les 30 jours suivant votre demande. Les alertes de quarts sont retirées de vos notifications après 90 jours.',
      ],
    },
    {
      title: 'Ce qui reste après la suppression',
      items: [
        `Pour un candidat\u00a0: ${DELETION_TEXTS.fr.candidate.kept}`,
        `Pour une clinique\u00a0: ${DELETION_TEXTS.fr.office.kept}`,
        'Dans les deux cas\u00a0: Les dates des réservations, des actions de la coordination et des consultations de fichiers, sans nom de candidat ni notes.',
        'Nous ne pouvons pas supprimer ce qu’une autre personne a déjà reçu, comme un courriel ou l’export de paie d’une clinique.',
      ],
    },
  ],
};

export const PRIVACY_POLICY: Record<Language, LegalDocument> = { en, fr };
