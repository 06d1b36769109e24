// What LaTeX's commands look like in Unicode.

/** Reads "name value name value …". */
function table(pairs: string): ReadonlyMap<string, string> {
  const entries = [...pairs.matchAll(/(\S+) (\S+)/g)];
  return new Map(entries.map(([, name = '', value = '']) => [name, value]));
}

const names = (list: string): ReadonlySet<string> => new Set(list.split(/\s+/));

export const SYMBOLS = table(`
  alpha α  beta β  gamma γ  delta δ  epsilon ϵ  varepsilon ε  zeta ζ  eta η  theta θ  vartheta ϑ
  iota ι  kappa κ  lambda λ  mu μ  nu ν  xi ξ  pi π  rho ρ  varrho ϱ  sigma σ  varsigma ς  tau τ
  upsilon υ  phi ϕ  varphi φ  chi χ  psi ψ  omega ω  Gamma Γ  Delta Δ  Theta Θ  Lambda Λ  Xi Ξ
  Pi Π  Sigma Σ  Upsilon Υ  Phi Φ  Psi Ψ  Omega Ω
  times ×  cdot ·  div ÷  pm ±  mp ∓  ast ∗  star ⋆  circ ∘  bullet •  oplus ⊕  otimes ⊗  odot ⊙
  le ≤  leq ≤  leqslant ≤  ge ≥  geq ≥  geqslant ≥  lt <  gt >  ne ≠  neq ≠  ll ≪  gg ≫  approx ≈
  sim ∼  simeq ≃  cong ≅  equiv ≡  propto ∝  perp ⊥  parallel ∥  mid ∣  nmid ∤  colon :
  to →  rightarrow →  longrightarrow ⟶  gets ←  leftarrow ←  longleftarrow ⟵  leftrightarrow ↔
  Rightarrow ⇒  Longrightarrow ⟹  implies ⇒  Leftarrow ⇐  Leftrightarrow ⇔  iff ⇔  mapsto ↦
  uparrow ↑  downarrow ↓  rightleftharpoons ⇌  rightleftarrows ⇄
  in ∈  notin ∉  ni ∋  subset ⊂  subseteq ⊆  supset ⊃  supseteq ⊇  cup ∪  cap ∩  bigcup ⋃  bigcap ⋂
  setminus ∖  emptyset ∅  varnothing ∅  forall ∀  exists ∃  neg ¬  lnot ¬  land ∧  wedge ∧  lor ∨
  vee ∨  top ⊤  bot ⊥  vdash ⊢  models ⊨  therefore ∴  because ∵
  sum ∑  prod ∏  int ∫  iint ∬  iiint ∭  oint ∮  partial ∂  nabla ∇  infty ∞  hbar ℏ  ell ℓ  aleph ℵ
  angle ∠  triangle △  square □  degree °  prime ′  dagger †  dots …  ldots …  cdots ⋯  vdots ⋮  ddots ⋱
  langle ⟨  rangle ⟩  lfloor ⌊  rfloor ⌋  lceil ⌈  rceil ⌉  lbrace {  rbrace }  vert |  lvert |
  rvert |  Vert ‖  lVert ‖  rVert ‖  | ‖  { {  } }  % %  $ $  & &  # #  _ _
`);

/** Combining marks. */
export const ACCENTS = table(`
  bar \u0304  overline \u0305  hat \u0302  widehat \u0302  tilde \u0303  widetilde \u0303
  vec \u20d7  dot \u0307  ddot \u0308  not \u0338
`);

export const SUPERSCRIPTS = table(`
  0 ⁰  1 ¹  2 ²  3 ³  4 ⁴  5 ⁵  6 ⁶  7 ⁷  8 ⁸  9 ⁹  + ⁺  - ⁻  − ⁻  = ⁼  ( ⁽  ) ⁾  ∘ °  ° °  ′ ′
  a ᵃ  b ᵇ  c ᶜ  d ᵈ  e ᵉ  h ʰ  i ⁱ  j ʲ  k ᵏ  m ᵐ  n ⁿ  p ᵖ  r ʳ  s ˢ  t ᵗ  x ˣ  y ʸ  T ᵀ  ⊤ ᵀ
`);

export const SUBSCRIPTS = table(`
  0 ₀  1 ₁  2 ₂  3 ₃  4 ₄  5 ₅  6 ₆  7 ₇  8 ₈  9 ₉  + ₊  - ₋  − ₋  = ₌  ( ₍  ) ₎
  a ₐ  e ₑ  i ᵢ  j ⱼ  k ₖ  m ₘ  n ₙ  p ₚ  r ᵣ  s ₛ  t ₜ  x ₓ
`);

export const NUMBER_SETS = table('N ℕ  Z ℤ  Q ℚ  R ℝ  C ℂ  P ℙ  E 𝔼');

export const FUNCTIONS = names(`sin cos tan cot sec csc arcsin arccos arctan sinh cosh tanh log ln
  lg exp lim min max sup inf det dim ker deg gcd arg Pr mod bmod`);

/** Commands whose argument is prose, in which `_` and `^` mean nothing. */
export const PROSE = names('text textrm textbf textit textsf texttt mbox');

/** Commands that only choose a typeface for their argument. */
export const TYPEFACES = names('mathrm mathbf mathit mathsf mathtt mathcal boldsymbol bm boxed');

/** Commands that only choose a size or a position. */
export const LAYOUT = names(`left right middle big Big bigg Bigg bigl bigr Bigl Bigr displaystyle
  textstyle limits nolimits nonumber rm bf !`);

export const SPACES = names(', ; : quad qquad');

/** What stands before and after the rows of an environment whose columns are separate values. */
export const TABLE_BRACKETS = table(
  'matrix []  pmatrix ()  bmatrix []  vmatrix ||  cases {}  array []',
);

/** Environments whose columns only line equations up. */
export const ALIGNMENTS = names('align align* aligned equation equation* gather gathered split');
