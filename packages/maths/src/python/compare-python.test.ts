import { judges } from '../../test/cases.ts';

const python = (expected: string) => ({ kind: 'python' as const, expected });

judges(python('2*u + 1'), {
  correct: ['u*2+1', '1+u+u', '2.0*(u+.5)'],
  incorrect: ['2*n+1', '2*U+1', 'u**2+1', '2*(u+1)', 'u = 2*u+1'],
  unreadable: ['2u+1', '2(u)+1', '2×u+1', '2*u+'],
});
judges(python('0.9*total'), {
  correct: ['total - total/10', '9e-1*total'],
  unreadable: ['0,9*total'],
  incorrect: ['0.9*t*o*t*a*l'],
});
judges(python('x**2'), { correct: ['x*x', 'pow(x,2)'], unreadable: ['x^2', 'x²'], incorrect: ['-x**2'] });
judges(python('u < 100'), {
  correct: ['100>u', 'not u>=100', 'u-100<0', '(u<10**2):', 'u<1e2'],
  incorrect: ['u<=100', 'u>100', 'u<101', 'n<100', 'u', 'u!=100', 'True'],
});
judges(python('b-a > eps'), { correct: ['eps<b-a', 'b>a+eps'], incorrect: ['b-a>=eps', 'a-b>eps', 'b-a>2*eps'] });
judges(python('abs(u-2) >= 10**(-p)'), {
  correct: ['abs(2-u)>=1/10**p', '10**-p<=abs(u-2)'],
  incorrect: ['abs(u-2)>10**(-p)', 'u-2>=10**(-p)'],
});
judges(python('f(a)*f(m) <= 0'), {
  correct: ['0>=f(m)*f(a)'],
  incorrect: ['f(a)*f(b)<=0', 'f(a)*f(m)<0', 'f(a*m)<=0'],
});
judges(python('0 <= x and x < 1'), { correct: ['0<=x<1', 'not (x<0 or x>=1)'], incorrect: ['0<=x or x<1'] });
judges(python('n % 2 == 0'), {
  correct: ['0==n%2', 'n%2!=1', 'not n%2'],
  incorrect: ['n%2==1', 'n//2==0', 'n/2==0'],
  unreadable: ['n%2=0'],
});
judges(python('s + L[i+1]'), { correct: ['L[1+i]+s'], incorrect: ['s+L[i]+1', 's+L(i+1)'] });
judges(python('L[-1]'), { correct: ['L[len(L)-1]'], incorrect: ['L[1]'] });
judges(python('range(n+1)'), { correct: ['range(0, 1+n)', 'range(0,n+1,1)'], incorrect: ['range(1,n+1)', 'range(n)'] });
judges(python('1, n+1'), { correct: ['1,1+n'], incorrect: ['1,n'] });
judges(python('n = n + 1'), { correct: ['n += 1', 'n=1+n'], incorrect: ['n+1', 'n==n+1', 'u=n+1'] });
judges(python('sqrt(x) + log(x)'), {
  correct: ['x**0.5+math.log(x)'],
  incorrect: ['sqrt(x)+ln(x)', 'sqrt(x)+log10(x)'],
});
judges(python('[k**2 for k in range(5)]'), {
  correct: ['[i*i for i in range(0,5)]'],
  incorrect: ['[k*2 for k in range(5)]'],
});
judges(python('L.append(2*u)'), { correct: ['L.append(u+u)'], incorrect: ['L.append(u)'] });
judges(python('face == "pile"'), { correct: ["'pile'==face"], incorrect: ['face==pile', 'face=="Pile"'] });
judges(python('random() < p'), { correct: ['p>random.random()'], incorrect: ['random<p', 'random()>p'] });
judges(python('randint(1,6) + randint(1,6)'), {
  correct: ['randint(1, 6)+randint(1, 6)'],
  incorrect: ['2*randint(1,6)', 'randint(2,12)'],
});
judges(python('True'), { incorrect: ['False', 'true'] });
