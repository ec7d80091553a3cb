import { getRegionNamesByCode } from '@/shared/regions';
import type * as en from '../en/profiles';

export const profiles: typeof en.profiles = {
  step: 'Étape {{stepNumber}} sur {{stepCount}}',
  regions: getRegionNamesByCode('fr'),
  identity: {
    title: 'Renseignements personnels',
    heading: 'Parlez-nous de vous',
    body: 'Utilisez le nom inscrit sur votre permis pour accélérer la vérification.',
    firstName: 'Prénom',
    lastName: 'Nom',
    profession: 'Profession',
    phone: 'Cellulaire',
    phoneHint: 'Une clinique ne le voit que si vous y travaillez ou y postulez.',
    professionWarning:
      'Un permis ne vaut que pour la profession pour laquelle il a été vérifié. Il vous en faudra un pour celle-ci avant d’accepter des quarts.',
  },
  location: {
    country: 'Pays',
    countries: { CA: 'Canada', US: 'États-Unis' },
    region: { CA: 'Province ou territoire', US: 'État' },
    postalCode: { CA: 'Code postal', US: 'Code ZIP' },
    city: 'Ville ou village',
    cityHint: 'Ce code ne vous situe pas précisément. Choisissez votre ville ou la plus proche.',
    noCities: 'Aucune ville de ce nom. Essayez une plus grande ville voisine.',
  },
  home: {
    title: 'Domicile',
    heading: 'Où habitez-vous?',
    body: 'La distance de chaque quart est mesurée d’ici. Les cliniques ne voient jamais votre code postal.',
  },
  radius: {
    title: 'Rayon de déplacement',
    heading: 'Jusqu’où irez-vous?',
    body: 'Vous verrez les quarts situés dans ce rayon autour de chez vous, à vol d’oiseau.',
    value: '{{radius}}\u00a0{{unit}}',
    origin: 'Depuis {{origin}}',
    decrease: 'Réduire le rayon',
    increase: 'Élargir le rayon',
    finish: 'Créer mon profil',
  },
  experience: {
    title: 'Expérience',
    body: 'Tout est facultatif. Les cliniques voient ceci quand elles cherchent du personnel, vous réservent ou lisent votre candidature.',
    years: 'Années d’expérience',
    software: 'Logiciels maîtrisés',
    otherSoftware: 'Autre logiciel',
    otherSoftwarePlaceholder: 'Autres, séparés par des virgules',
    introduction: 'Courte présentation',
    introductionPlaceholder: 'Vos forces et les langues que vous parlez',
  },
  contact: {
    title: 'Nom et téléphone',
    heading: 'Parlez-nous de votre clinique',
    body: 'Les candidats voient ce nom sur chaque quart et chaque poste que vous publiez.',
    name: 'Nom de la clinique',
    phone: 'Téléphone',
    phoneHint: 'Une ligne directe, sans numéro de poste.',
  },
  address: {
    title: 'Adresse',
    heading: 'Où est la clinique?',
    body: 'Nous avisons les candidats prêts à se rendre ici.',
    street: 'Numéro et rue',
    changeNotice:
      'Vos quarts et postes ouverts vous suivent. Vous confirmerez ensuite le nouveau repère.',
  },
  coordinates: {
    title: 'Repère sur la carte',
    heading: 'Indiquez votre entrée',
    body: 'Un pointage à plus de 300\u00a0m du repère est signalé sur la feuille de temps.',
    mapLabel: 'Carte avec le repère de la clinique',
    moveHint: 'Touchez la carte pour déplacer le repère.',
    noMapHint: 'Placez le repère avec votre téléphone quand vous êtes à la clinique.',
    picked: 'Repère placé. Confirmez-le s’il est sur votre porte.',
    useLocation: 'Je suis à la clinique',
    denied: 'Cuspday n’a pas accès à votre position. Autorisez-le dans les réglages.',
    unavailable:
      'Position introuvable. Vérifiez que la position exacte est activée, puis réessayez.',
    confirm: 'Confirmer le repère',
    postpone: 'Plus tard',
    confirmed: 'Confirmé',
    unconfirmed: 'À confirmer',
  },
  practice: {
    title: 'Détails de la clinique',
    body: 'Les candidats voient ces détails avant d’accepter un quart.',
    software: 'Logiciel de gestion',
    parking: 'Stationnement',
    dressCode: 'Tenue',
    dressCodePlaceholder: 'Par exemple, uniforme marine',
    minutesPerPatient: 'Minutes par patient',
    paymentMethod: 'Mode de paiement',
    paymentTiming: 'Délai de paiement',
  },
  facts: {
    parking: {
      free: 'Stationnement gratuit',
      paid: 'Stationnement payant',
      street: 'Stationnement sur rue',
      none: 'Aucun stationnement',
    },
    minutesPerPatient: '{{minutes}} min par patient',
    paymentMethod: {
      direct_deposit: 'Dépôt direct',
      transfer: 'Virement',
      check: 'Chèque',
      payroll: 'Service de paie',
    },
    paymentTiming: {
      same_day: 'Payé le jour même',
      within_week: 'Payé sous une semaine',
      within_two_weeks: 'Payé sous 2 semaines',
      within_month: 'Payé sous un mois',
    },
  },
  improveMap: 'Améliorer la carte',
  profileSaved: 'Profil enregistré',
  officeSaved: 'Clinique enregistrée',
};

export const profileErrors: typeof en.profileErrors = {
  invalid_postal_code: 'Entrez un code comme {{example}}',
  invalid_phone: 'Entrez un numéro à 10 chiffres comme (514) 555-0142',
  phone_has_extension: 'Entrez un numéro direct, sans numéro de poste',
  integer_out_of_range: 'Entrez un nombre entier de {{minimum}} à {{maximum}}',
  postal_code_not_found: 'Nous ne connaissons pas ce code postal.',
  postal_code_outside_region:
    'Région du code {{postalCode}}\u00a0: $t(profiles.regions.{{postalRegion}}). Région choisie\u00a0: $t(profiles.regions.{{region}}).',
  city_required: 'Choisissez votre ville, ou la plus proche, dans la liste',
  coordinates_too_far:
    'Ce repère est trop loin de votre adresse. Déplacez-le ou vérifiez l’adresse.',
  profession_has_bookings:
    'Vous pourrez changer de profession une fois vos quarts réservés terminés ou annulés.',
  address_has_bookings:
    'Vous pourrez changer d’adresse une fois vos quarts réservés terminés ou annulés.',
  timezone_has_bookings:
    'Ce repère est dans un autre fuseau horaire, ce qui changerait l’heure des quarts réservés. Confirmez-le après ces quarts.',
  country_has_postings:
    'Vos quarts et postes ouverts sont dans la devise de ce pays. Annulez-les ou fermez-les d’abord.',
};
