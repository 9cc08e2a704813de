import { createContext, use } from 'react';

export const FeaturesContext = createContext([]);

/**
 * Renders the component that each feature declares under `slots[name]`, passing it the other props.
 * A screen can thereby show another feature's part without importing that feature.
 */
export function FeatureSlot({ name, ...slotProps }) {
  return use(FeaturesContext).map(({ slots }, index) => {
    const SlotComponent = slots?.[name];
    return SlotComponent && <SlotComponent key={index} {...slotProps} />;
  });
}
