import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { savedAs } from '../storage/durable';

/** `digits` is `device`, `arabic` or `latin`; `theme` is `system`, `light` or `dark`. */
export const usePreferences = create(
  persist(
    () => ({
      language: 'ar',
      digits: 'device',
      theme: 'system',
      textSize: 'normal',
      unitsView: 'list',
      notebookNamesUnits: false,
      setUpBuildingIds: [],
      cashAccounts: {},
      yearsLeftOpen: {},
      metersPutOffIn: {},
    }),
    savedAs('preferences'),
  ),
);

export const setPreference = (name, value) => usePreferences.setState({ [name]: value });
