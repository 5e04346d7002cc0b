export const MALLS = `
ION Orchard | 3040,8319 | 2 Orchard Turn | 238801
Tampines Mall | 3526,9448 | 4 Tampines Central 5 | 529510
Jewel Changi Airport | 3602,9898 | 78 Airport Boulevard | 819666
NEX | 3507,8722 | 23 Serangoon Central | 556083
AMK Hub | 3693,8484 | 53 Ang Mo Kio Avenue 3 | 569933
`;
export const LANDMARKS = `
One Raffles Quay | 2812,8519 | 1 Raffles Quay | 048583
`;
