export type ProfileErrorCode =
  | 'invalid_postal_code'
  | 'invalid_phone'
  | 'phone_has_extension'
  | 'integer_out_of_range'
  | 'postal_code_not_found'
  | 'postal_code_outside_region'
  | 'city_required'
  | 'coordinates_too_far'
  | 'profession_has_bookings'
  | 'address_has_bookings'
  | 'timezone_has_bookings'
  | 'country_has_postings';
