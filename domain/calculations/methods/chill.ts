// Winter chill, from hourly temperatures in °C.

export function chillHours(hourly: number[]): number {
  return hourly.filter((temperature) => temperature >= 0 && temperature <= 7.2).length;
}

// The Dynamic Model's constants (Fishman, Erez and Couvillon, 1987). They were fitted with 0 °C as 273 K.
const E0 = 4153.5;
const E1 = 12_888.8;
const A0 = 139_500;
const A1 = 2.567e18;
const SLOPE = 1.6;
const TRANSITION_K = 277;

/**
 * Cold builds up a precursor that warmth destroys. Once there is a whole unit of it, a share becomes a portion for
 * good. The returned function takes the next hours, and gives the portions completed in them.
 */
export function chillPortionCounter(): (hourly: number[]) => number {
  let precursor = 0;
  return (hourly) => {
    let portions = 0;
    for (const temperature of hourly) {
      const kelvin = temperature + 273;
      const balance = (A0 / A1) * Math.exp((E1 - E0) / kelvin);
      precursor = balance - (balance - precursor) * Math.exp(-A1 * Math.exp(-E1 / kelvin));
      if (precursor < 1) continue;
      const fixed = precursor / (1 + Math.exp((-SLOPE * TRANSITION_K * (kelvin - TRANSITION_K)) / kelvin));
      portions += fixed;
      precursor -= fixed;
    }
    return portions;
  };
}
