a-level-maths:
  follows: Pearson Edexcel A level Mathematics
  serves:
    - { level: 3, title: A level Mathematics }
  modules:
    Algebra and graphs:
      Indices and surds: Add indices when multiplying powers of one base | A fractional index is a root | Rationalise a denominator with its conjugate
      Quadratic functions: Completing the square gives the turning point | The discriminant is b² − 4ac | Its sign gives the number of real roots
      Simultaneous equations and inequalities: Substitute a linear equation into a quadratic one | Solutions are where graphs meet | Sketch a quadratic to solve its inequality
      Polynomials and proof: If f(a) = 0 then x − a is a factor | Proof can be by deduction or exhaustion | One counter-example disproves a claim
      Transforming graphs: The graph of f(x) + a moves up by a | The graph of f(x + a) moves left by a | The graph of f(ax) is stretched across by 1/a
      Lines and circles: Perpendicular gradients multiply to −1 | A circle is (x − a)² + (y − b)² = r² | A tangent is perpendicular to the radius
    First trigonometry and calculus:
      The binomial expansion: The coefficients are combinations, nCr | The two powers in each term add to n | Early terms give an approximation when x is small
      Triangles and trigonometric equations: The sine and cosine rules solve any triangle | For any angle, sin² x + cos² x = 1 | Use a graph’s symmetry to find every solution
      Exponentials and logarithms: A logarithm undoes a power | The log of a product is the sum of the logs | Logs turn an exponential model into a straight line
      Differentiation: The derivative is the gradient of a curve | Multiply by the power, then lower it by one | Stationary points have zero gradient
      Integration: Integration reverses differentiation | An indefinite integral needs a constant | A definite integral gives signed area
      Vectors: A vector has magnitude and direction | Pythagoras gives its magnitude | Parallel vectors are multiples of each other
    First statistics:
      Sampling and presenting data: A random sample reduces bias | Area shows frequency in a histogram | Standard deviation measures spread about the mean
      Probability and the binomial distribution: Multiply the probabilities of independent events | A binomial model needs a fixed number of independent trials | Each trial has the same chance of success
      Hypothesis testing: Assume the null hypothesis to find a probability | Reject it when the result is in the critical region | State the conclusion in context
    First mechanics:
      Motion in a straight line: The suvat equations need constant acceleration | Differentiate displacement to get velocity | Area under a velocity-time graph is displacement
      Forces and Newton’s laws: Resultant force equals mass times acceleration | Weight is mass times g | Particles joined by a taut, inextensible string accelerate equally
    Functions and series:
      Proof by contradiction: Assume that the statement is false | Reason to something impossible | This shows that the square root of 2 is irrational
      Functions and the modulus: A composite function applies one function after another | Only a one-to-one function has an inverse | The modulus gives size without sign
      Partial fractions and binomial series: Split a fraction by the factors of its denominator | A repeated factor needs an extra term | The series for (1 + x)ⁿ converges for x between −1 and 1
      Sequences and series: An arithmetic sequence has a common difference | A geometric sequence has a common ratio | Its sum to infinity is a/(1 − r) for r between −1 and 1
      Radians: Half a turn is π radians | Arc length is rθ | For small angles, sin θ is close to θ
      Trigonometric identities: Sec, cosec and cot are reciprocals of cos, sin and tan | Double-angle formulae follow from the addition formulae | A sum of sine and cosine can be written as R sin(θ + α)
    Further calculus:
      Chain, product and quotient rules: The chain rule handles a function of a function | The derivative of ln x is 1/x | In radians, the derivative of sin x is cos x
      Parametric and implicit curves: Parametric equations give x and y in terms of t | Divide dy/dt by dx/dt for the gradient | Differentiating a term in y brings a factor dy/dx
      Methods of integration: Substitution reverses the chain rule | Integration by parts reverses the product rule | Partial fractions often integrate to logarithms
      Differential equations: Separate the variables, then integrate | A known point fixes the constant | Check the solution against its context
      Numerical methods: A continuous function has a root where it changes sign | Newton-Raphson follows tangents towards a root | The trapezium rule estimates area
    Further statistics and mechanics:
      Conditional probability: The chance of A given B is P(A and B) over P(B) | Venn and tree diagrams organise the cases | An independent event’s chance is unchanged by the other
      The normal distribution: It is symmetrical about its mean | Standardise by subtracting the mean and dividing by the standard deviation | It can approximate a binomial with large n and p near a half
      Tests for correlation and a mean: A correlation coefficient lies between −1 and 1 | Compare it with a critical value | A sample mean has variance σ²/n
      Projectiles: Resolve velocity horizontally and vertically | Horizontal velocity is constant | Vertical velocity is zero at the top
      Friction and slopes: Resolve along and at right angles to the slope | Friction is at most μR | It reaches that limit on the point of slipping
      Moments: A moment is force times perpendicular distance | In equilibrium, moments about any point sum to zero | A uniform rod’s weight acts at its middle

as-level-maths:
  follows: Pearson Edexcel AS Mathematics
  serves:
    - { level: 3, title: AS level Mathematics }
  modules:
    Algebra and graphs: a-level-maths
    First trigonometry and calculus: a-level-maths
    First statistics: a-level-maths
    First mechanics: a-level-maths

a-level-further-maths:
  follows: Pearson Edexcel A level Further Mathematics
  serves:
    - { level: 3, title: A level Further Mathematics }
  modules:
    Complex numbers and algebra:
      Complex arithmetic: The square of i is −1 | Divide by using the conjugate | Non-real roots of a real polynomial come in conjugate pairs
      Argand diagrams: The modulus is the distance from the origin | Multiplying multiplies moduli and adds arguments | Loci include circles and half-lines
      De Moivre’s theorem: Raising to the power n multiplies the argument by n | It gives multiple-angle identities | The nth roots of unity form a regular polygon
      Roots of polynomials: The roots sum to −b/a | Other sums of products follow from the coefficients | A substitution gives an equation with related roots
      Proof by induction: Prove the first case | Show that each case implies the next | Conclude for all positive integers
      Summing series: Standard results sum integers, squares and cubes | In the method of differences most terms cancel | A Maclaurin series uses derivatives at zero
    Matrices and vectors:
      Matrix algebra: Order matters in multiplication | A matrix has an inverse when its determinant is not zero | An inverse solves simultaneous equations
      Linear transformations: The columns are the images of the unit vectors | The determinant scales area or volume | An invariant line maps onto itself
      Lines and planes: A line is a point plus a multiple of a direction | Perpendicular vectors have zero scalar product | A plane is fixed by a point and a normal
    Advanced calculus:
      Volumes and improper integrals: A volume about the x-axis is π times the integral of y² | An improper integral is found as a limit | A mean value is the integral over the interval’s width
      Polar coordinates: A point is given by a distance and an angle | Its x-coordinate is r cos θ | Area is half the integral of r²
      Hyperbolic functions: They are defined from exponentials | For all x, cosh² x − sinh² x = 1 | Their inverses can be written as logarithms
      First-order differential equations: A linear equation has an integrating factor | The general solution holds one constant | A condition gives a particular solution
      Second-order differential equations: The auxiliary equation gives the complementary function | Add a particular integral | They model simple and damped oscillation
    Two further papers [option]:
      Further pure mathematics: Taylor series expand about any point | An eigenvector stays on its own line under a matrix | A group has closure, associativity, an identity and inverses
      Further statistics: A Poisson distribution has equal mean and variance | Chi-squared tests measure goodness of fit | Means of large samples are nearly normal
      Further mechanics: Impulse is change in momentum | Restitution compares separation and approach speeds | A stretched string stores elastic energy
      Decision mathematics: Dijkstra’s algorithm finds a shortest path | Critical activities have no float | Linear programming optimises within constraints

a-level-computer-science:
  follows: OCR A level Computer Science
  serves:
    - { level: 3, title: A level Computer Science }
  modules:
    Hardware and software:
      The processor: Registers and buses carry out the fetch-decode-execute cycle | Clock speed, cores and cache affect performance | Pipelining overlaps instructions
      Types of processor and storage: RISC uses fewer, simpler instructions than CISC | A GPU does many like operations in parallel | Storage can be magnetic, optical or flash
      Operating systems: Paging and segmentation divide memory | Interrupts ask for the processor’s attention | A scheduler shares processor time
      Translators: A compiler translates a whole program before it runs | It does lexical analysis, syntax analysis, code generation and optimisation | A linker joins in library code
      Developing software: Waterfall finishes each stage in turn | Agile methods work in short cycles | Tests use normal, boundary and invalid data
      Programming paradigms: Assembly language maps closely to machine code | A class defines attributes and methods | Inheritance and polymorphism allow reuse
    Exchanging data:
      Compression, encryption and hashing: Lossless compression can restore the original | Asymmetric encryption uses a public and a private key | A hash function works one way
      Databases and SQL: A foreign key refers to another table’s primary key | Normalisation removes repeated data | Transactions are atomic, consistent, isolated and durable
      Computer networks: TCP/IP has four layers | DNS turns names into addresses | Packets can take different routes
      Web technologies: HTML gives structure, CSS style and JavaScript behaviour | PageRank weighs incoming links | Processing can be on the client or the server
      Computing law and ethics: Unauthorised access is an offence | Data protection law limits the use of personal data | Automated decisions can be biased
    Representing data:
      Binary numbers: Two’s complement represents negative integers | Floating point uses a mantissa and an exponent | One hexadecimal digit is four bits
      Data structures: A stack is last in, first out | A queue is first in, first out | Trees, graphs and hash tables suit different searches
      Boolean algebra: A truth table lists every input | De Morgan’s laws and Karnaugh maps simplify expressions | A flip-flop stores one bit
    Algorithms and programming:
      Computational thinking: Abstraction removes needless detail | Decomposition splits a problem | Some parts can run concurrently
      Programming techniques: Programs use sequence, branching and iteration | Recursion needs a base case | Parameters pass by value or by reference
      Searching and sorting: Big O describes how work grows with input | Binary search takes logarithmic time on sorted data | Merge sort takes n log n time
      Graph algorithms: Breadth-first search uses a queue | Dijkstra’s algorithm finds shortest paths | A* adds a heuristic
      The programming project: Analyse a real user’s problem | Design, build and test in stages | Evaluate against success criteria
