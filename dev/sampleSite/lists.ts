import type {SiteContext} from '../../server/src/services/context';
import {addContact} from '../../server/src/services/site/contacts';
import {addMaterialType} from '../../server/src/services/site/materialTypes';
import {addPlace} from '../../server/src/services/site/places';
import {customers, materials, placeNames, supplierPlans} from './plan';
import {sampleId} from './sampleId';

export const fillLists = async (asAdmin: SiteContext) => {
  for (const name of placeNames) {
    await addPlace(asAdmin, {id: sampleId('place', name), name});
  }
  for (const [key, material] of Object.entries(materials)) {
    await addMaterialType(asAdmin, {
      id: sampleId('material', key),
      ...material,
    });
  }
  for (const {name, addressText} of supplierPlans) {
    await addContact(asAdmin, 'supplier', {
      id: sampleId('supplier', name),
      name,
      addressText,
      contactText: 'dispatch@example.com',
    });
  }
  for (const [key, customer] of Object.entries(customers)) {
    await addContact(asAdmin, 'customer', {
      id: sampleId('customer', key),
      ...customer,
      contactText: 'orders@example.com',
    });
  }
};
