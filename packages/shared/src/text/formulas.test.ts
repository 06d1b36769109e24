import fc from 'fast-check';
import { expect, test } from 'vitest';
import { plainFormulas } from './formulas';

const tex = String.raw;

test.each([
  [tex`$x^2$ and H$_2$O and $\mathrm{CO}_{2}$`, 'x² and H₂O and CO₂'],
  [tex`$$\frac{a+b}{c}$$`, '(a+b)/c'],
  [tex`\(\theta \le 90^\circ\) or \[E = mc^2\]`, 'θ ≤ 90° or E = mc²'],
  [tex`The angle \theta is \frac{\pi}{2}.`, 'The angle θ is π/2.'],
  [tex`about 6\times10^23 of x_{0}`, 'about 6×10²³ of x₀'],
  [tex`$\bar{v}=\frac{\Delta x}{\Delta t}$`, 'v̄=Δx/Δt'],
  [tex`$ 10^{-3}\,\text{m/s}^{2} $, 5 $\mu$m, the $n$th`, '10⁻³ m/s², 5 μm, the nth'],
  [tex`$\left( x \not= y \right) \in \mathbb{R}$`, '( x ≠ y ) ∈ ℝ'],
  [tex`$$a=1 \\ b=2$$`, 'a=1; b=2'],
  [tex`$\begin{pmatrix}1 & 2 \\ 3 & 4\end{pmatrix}$`, '(1, 2; 3, 4)'],
  [tex`It costs $5, and $x^2$ costs $10.`, 'It costs $5, and x² costs $10.'],
  [tex`由$200\times200$个数值`, '由200×200个数值'],
])('converts %s', (text, plain) => expect(plainFormulas(text)).toBe(plain));

test.each([
  [tex`$\frac{1}{2}at^2$`, '(1/2)at²'],
  [tex`$\frac{a}{2b}$`, 'a/(2b)'],
  [tex`$\frac{\frac{a}{b}}{c}$`, '(a/b)/c'],
  [tex`$1/{\frac{a}{b}}$`, '1/(a/b)'],
  [tex`$\frac{a}{b}^2$`, '(a/b)²'],
  [tex`$2\frac{1}{2}$`, '2 1/2'],
  [tex`$\sin\frac{x}{2} + a\cos\theta$`, 'sin(x/2) + a cos θ'],
  [tex`$\sqrt{x+1} + \sqrt{x}y + 2\sqrt[3]{8}$`, '√(x+1) + √x y + 2(³√8)'],
  [tex`$e^{i\pi} + x^{2.5} + t_{f}v + x^\frac{1}{2}$`, 'e^(iπ) + x^(2.5) + t_f v + x^(1/2)'],
  [tex`$\underbrace{a+\beta}$`, tex`\underbrace{a+β}`],
  [tex`$\sqrt{x^2} = \frac{dy}{dx} + \frac{a}{dc}$`, '√(x²) = dy/dx + a/(dc)'],
  [tex`$\frac{1}{2}:\frac{3}{4}$`, '(1/2):(3/4)'],
  [tex`$\\frac{\\pi}{2}$ and $$a\\\frac{b}{c}$$`, 'π/2 and a; b/c'],
  [tex`$\overline{A+B}$`, tex`\overline{A+B}`],
  [tex`$1+{a \over b}$`, tex`1+{a \over b}`],
])('keeps the meaning of %s', (text, plain) => expect(plainFormulas(text)).toBe(plain));

test.each([
  '$5 and $10',
  'from $5-$10, US$3 or 4$, 5 $ and 6 $',
  'rated $$ by some and $$$ by others',
  '价格是$5和$10',
  tex`C:\Users\pi\text\theta.txt and D:\My Files\alpha\beta`,
  tex`\\server\pi, .\alpha, docs\beta and \gamma.txt`,
  tex`\n ends a line, and \[1\] is a footnote`,
  'echo $HOME/$USER and snake_case and file_{name}',
  'run `$a^2$` or\n```\n\\alpha $x$\n```',
  tex`$\frac{a}{b$`,
])('leaves %s alone', (text) => expect(plainFormulas(text)).toBe(text));

test('no mix of LaTeX fragments throws or loses a value', () => {
  const fragments =
    tex`$ $$ \( \) \[ \] { } ^ _ \frac \sqrt [ ] \text \bar \begin{cases} \end{cases}
    \left \mathrm \\ & \alpha \what Q 7`.split(/\s+/);
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...fragments, ' '), { size: 'medium' }), (pieces) => {
      const text = pieces.join('');
      expect(plainFormulas(text).split('Q').length).toBe(text.split('Q').length);
    }),
    { seed: 4, numRuns: 3000 },
  );
});
