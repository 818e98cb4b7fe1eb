export const ENDPOINT_TEXT = {
  origin: { title: 'Start', placeholder: 'Where from?' },
  destination: { title: 'Destination', placeholder: 'Where to?' },
};

export type EndpointName = keyof typeof ENDPOINT_TEXT;

export const MAP_CREDIT = '© OpenStreetMap contributors';
