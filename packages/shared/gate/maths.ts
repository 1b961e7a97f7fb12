/** Stands where a formula could not be written as plain text. Nothing that holds it is shown. */
export const GARBLED = '\ufffd';

const SIGNS = new Map(
  `alpha α beta β gamma γ delta δ epsilon ε varepsilon ε zeta ζ eta η theta θ kappa κ lambda λ mu μ nu ν xi ξ pi π
  rho ρ sigma σ tau τ phi φ varphi φ chi χ psi ψ omega ω Gamma Γ Delta Δ Theta Θ Lambda Λ Pi Π Sigma Σ Phi Φ Psi Ψ
  Omega Ω times × cdot · div ÷ pm ± le ≤ leq ≤ ge ≥ geq ≥ ne ≠ neq ≠ approx ≈ propto ∝ infty ∞ in ∈ cup ∪ cap ∩
  subset ⊂ subseteq ⊆ emptyset ∅ neg ¬ land ∧ lor ∨ forall ∀ exists ∃ to → rightarrow → Rightarrow ⇒ partial ∂
  nabla ∇ circ ° sqrt √ log log ln ln sin sin cos cos tan tan`
    .match(/\S+ \S+/g)
    ?.map((pair) => pair.split(' ') as [string, string]),
);
const RAISED = ['0123456789+-nc', '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻ⁿᶜ'] as const;
const LOWERED = ['0123456789inxX', '₀₁₂₃₄₅₆₇₈₉ᵢₙₓₓ'] as const;

const shifted = (text: string, [from, to]: readonly [string, string]) =>
  [...text].map((char) => to[from.indexOf(char)] ?? GARBLED).join('');
const grouped = (part: string) => (/[ +-]/.test(part) ? `(${part})` : part);

/** Writes simple LaTeX in Unicode. */
export function plainMaths(latex: string): string {
  const text = latex
    .replace(/\\(?:text|mathrm|mathbf|mathbb|mathit|operatorname)\{([^{}]*)\}/g, '$1')
    .replace(/\\(?:left|right)\b/g, '')
    .replace(/\\[,;: ]/g, ' ')
    .replace(/\\%/g, '%')
    .replace(/\^(?:\{([^{}]*)\}|(\w))/g, (_, many?: string, one?: string) => shifted(many ?? one ?? '', RAISED))
    .replace(/_(?:\{([^{}]*)\}|(\w))/g, (_, many?: string, one?: string) => shifted(many ?? one ?? '', LOWERED))
    .replace(/\\sqrt\{([^{}]*)\}/g, '√($1)')
    .replace(
      /\\frac\{([^{}]*)\}\{([^{}]*)\}/g,
      (_, top: string, bottom: string) => `${grouped(top)}/${grouped(bottom)}`,
    )
    .replace(/\\([a-zA-Z]+)/g, (_, name: string) => SIGNS.get(name) ?? GARBLED);
  return /[\\{}^_\ufffd]/.test(text)
    ? GARBLED
    : text
        .replace(/ ?([∩∪⊂⊆∈]) ?/g, ' $1 ')
        .replace(/¬ /g, '¬')
        .trim();
}
