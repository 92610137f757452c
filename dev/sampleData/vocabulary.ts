// The words that generated customers and jobs are made of.
import type { Trade } from '~/domain/trades';
import type { LineItemKind } from '~/types/lineItem';

export const FIRST_NAMES = (
  'Ana José María Luis Sofía Carlos Lucía Andrés Inés Ramón Marisol Héctor Begoña Iván Ximena ' +
  'Tom Sarah James Emily Robert Grace Daniel Olivia Marcus Priya Wei Noor Kenji Fatima Walter ' +
  'Denise Tyrone Chloé Óscar Raúl Yolanda Patrick Hannah Minh Gloria'
).split(' ');

export const LAST_NAMES = (
  "Ruiz García Martínez Hernández López Peña Muñoz Ibáñez Gutiérrez Salazar Treviño O'Brien Lee " +
  'Smith Johnson Williams Brown Miller Davis Nguyen Patel Kim Okafor Schmidt Kowalski Chen Baker ' +
  'Cárdenas Villarreal Domínguez Whitaker Foster Reed Castillo Ortiz Zamora Bennett Hayes Cruz Park'
).split(' ');

export const BUSINESS_SUFFIXES = ['Properties', 'Rentals LLC', '& Sons', 'Dental', 'Bakery'];

export const STREET_NAMES = [
  'Alder Court',
  'Blanco Road',
  'Cedar Elm Drive',
  'Culebra Road',
  'El Paso Street',
  'Huebner Oaks',
  'King William Street',
  'Live Oak Lane',
  'Mission Trail',
  'Nogalitos Street',
  'Pecan Valley Drive',
  'West Ashby Place',
];

export const CITIES = ['San Antonio', 'Helotes', 'Schertz', 'New Braunfels', 'Boerne', 'Converse'];

export const NOTE_SENTENCES = [
  'Gate code 4471, dog in the back yard.',
  'Customer wants a call 30 minutes before arrival.',
  'Shutoff is behind the garage, left of the meter.',
  'Tested for 20 minutes under load; no fault found.',
  'Recommended replacement within the next two years.',
  'Part was on back order; returned the next morning.',
  'La clienta dice que el problema empezó después de la tormenta.',
  'Se limpió el área y se retiraron las piezas viejas.',
  'Revisé todas las conexiones y quedó funcionando bien.',
  'Falta confirmar la garantía con el fabricante.',
  'El acceso al ático está en el clóset del pasillo.',
  'Tenant pays; send a copy of the invoice to the landlord.',
];

type PricedItem = [kind: LineItemKind, description: string, unitPrice: number];

export type ServiceOffer = {
  trade: Trade;
  serviceType: string;
  workDetails: string;
  items: PricedItem[];
};

export const COMMON_ITEMS: PricedItem[] = [
  ['labor', 'Labor', 95],
  ['labor', 'Service call', 79],
  ['labor', 'After-hours labor', 140],
  ['material', 'Shop supplies', 12],
  ['labor', 'Haul-away and disposal', 45],
];

export const SERVICE_OFFERS: ServiceOffer[] = [
  {
    trade: 'plumbing',
    serviceType: 'Water heater repair',
    workDetails: 'No hot water. Test both elements and the thermostats, and flush the tank.',
    items: [
      ['part', 'Heating element, 4500 W', 50],
      ['part', 'Upper thermostat', 38],
      ['part', 'Anode rod', 44],
    ],
  },
  {
    trade: 'plumbing',
    serviceType: 'Fuga en la cocina',
    workDetails: 'Gotea debajo del fregadero. Cambiar la trampa y las llaves de paso.',
    items: [
      ['part', 'Trampa de PVC de 1-1/2"', 14],
      ['part', 'Llave de paso de 1/4 de vuelta', 19],
      ['material', 'Cinta de teflón', 2],
    ],
  },
  {
    trade: 'plumbing',
    serviceType: 'Drain cleaning',
    workDetails: 'Main line backs up into the tub. Cable from the cleanout and inspect by camera.',
    items: [
      ['labor', 'Cable main line, up to 75 ft', 225],
      ['labor', 'Camera inspection', 160],
    ],
  },
  {
    trade: 'hvac',
    serviceType: 'AC not cooling',
    workDetails: 'Condenser fan hums but does not start. Check the capacitor and the charge.',
    items: [
      ['part', 'Dual run capacitor, 45/5 µF', 68],
      ['part', 'Contactor, 30 A', 42],
      ['material', 'R-410A refrigerant, per lb', 75],
    ],
  },
  {
    trade: 'hvac',
    serviceType: 'Mantenimiento de calefacción',
    workDetails: 'Limpiar quemadores y sensor de flama, cambiar el filtro y medir la presión.',
    items: [
      ['part', 'Sensor de flama', 29],
      ['material', 'Filtro 20x25x1 MERV 11', 18],
    ],
  },
  {
    trade: 'electrical',
    serviceType: 'Panel upgrade',
    workDetails: 'Replace the 100 A panel with 200 A, add two ground rods and label the circuits.',
    items: [
      ['part', 'Load center, 200 A, 40 spaces', 410],
      ['part', 'AFCI breaker, 20 A', 58],
      ['material', 'Copper wire, 4 AWG, per ft', 3],
    ],
  },
  {
    trade: 'appliance',
    serviceType: 'Dryer does not heat',
    workDetails: 'The drum turns but stays cold. Check the thermal fuse and clear the vent.',
    items: [
      ['part', 'Thermal fuse', 16],
      ['material', 'Rigid vent duct, 4 in', 22],
    ],
  },
  {
    trade: 'handyman',
    serviceType: 'Reparación de tablaroca',
    workDetails: 'Resanar el techo del baño después de la fuga, dar textura y pintar.',
    items: [
      ['material', 'Tablaroca resistente a la humedad', 24],
      ['material', 'Pintura blanca, galón', 39],
    ],
  },
];
